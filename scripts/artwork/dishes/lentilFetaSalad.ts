import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRing } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { fillPath } from '../canvas/svg';
import { drawFetaCrumb, drawFetaCube } from '../ingredients/dairy';
import { drawRocketLeaf } from '../ingredients/leaves';
import { drawWalnutHalf } from '../ingredients/nutsAndSeeds';
import { drawGreenLentil } from '../ingredients/pulses';
import { drawBeetrootWedge } from '../ingredients/rootVegetables';
import { drawDip } from '../ingredients/sauces';
import { drawChoppedHerb } from '../ingredients/seasonings';
import { drawPlate, drawRamekin, PORCELAIN } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawRing(() => scatterPieces(drawRocketLeaf, { rx: 16, count: 2 }), {
    count: 20,
    radius: 200,
    scale: 1.15,
  }),
  applyRelief({ height: 6 }, [
    fillPath(createCircle(204), '#5c4a28'),
    scatterPieces(drawGreenLentil, { rx: 208, count: 1700, scale: 1.1 }),
  ]),
  packPieces(drawRocketLeaf, { rx: 160, spacing: 115 }),
  applyRelief({ height: 3 }, [
    packPieces(
      cycleDrawers(
        drawBeetrootWedge,
        drawFetaCube,
        drawWalnutHalf,
        drawBeetrootWedge,
        drawFetaCube,
      ),
      { rx: 180, spacing: 62, scale: 1.15 },
    ),
  ]),
  packPieces(drawFetaCrumb, { rx: 195, spacing: 58 }),
  scatterPieces(drawChoppedHerb, { rx: 195, count: 80 }),
];

export const drawLentilFetaSalad = () => [
  drawTable('#d4aac4'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#8c2456' }),
  drawPlate(PORCELAIN),
  drawFood(),
  drawAt({ x: 368, y: 20, angle: -5 }, drawFork),
  drawRamekin({ x: -378, y: -200 }, drawDip('#dbae34')),
  drawCopies(drawWalnutHalf, [
    { x: -392, y: 180, angle: 30, scale: 1.2 },
    { x: -335, y: 245, angle: -40, scale: 1.2 },
  ]),
];
