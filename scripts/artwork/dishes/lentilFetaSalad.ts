import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRing } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import {
  cycleDrawers,
  packPieces,
  randomisePose,
  scatterPieces,
} from '../canvas/scatter';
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

const drawToppings = () => [
  drawRing(
    randomisePose(
      cycleDrawers(drawBeetrootWedge, drawFetaCube, drawWalnutHalf),
    ),
    { count: 15, radius: 160, scale: 1.15 },
  ),
  drawRing(randomisePose(cycleDrawers(drawBeetrootWedge, drawFetaCube)), {
    count: 6,
    radius: 74,
    startAngle: 30,
    scale: 1.25,
  }),
  drawAt({ angle: 20, scale: 1.3 }, drawFetaCube),
];

const drawFood = () => [
  drawRing(randomisePose(drawRocketLeaf), {
    count: 48,
    radius: 202,
    scale: 1.15,
  }),
  applyRelief({ height: 6 }, [
    fillPath(createCircle(204), '#5c4a28'),
    scatterPieces(drawGreenLentil, { rx: 208, count: 1700, scale: 1.1 }),
  ]),
  packPieces(drawRocketLeaf, { rx: 170, spacing: 90 }),
  applyRelief({ height: 3 }, drawToppings()),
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
