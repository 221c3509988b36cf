import { drawAt, drawCopies } from '../canvas/layout';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { drawGrilledOnion } from '../ingredients/alliums';
import { drawLemonWedge } from '../ingredients/citrus';
import { drawHerbYogurt } from '../ingredients/dairy';
import { drawWhiteRice } from '../ingredients/grains';
import { drawCorianderLeaf } from '../ingredients/herbs';
import { drawMintSprig } from '../ingredients/leaves';
import { drawGrilledPepper } from '../ingredients/peppers';
import { drawTikkaChicken } from '../ingredients/poultry';
import { drawChoppedHerb, drawPaprikaHeap } from '../ingredients/seasonings';
import { drawSkewer } from '../ingredients/skewers';
import { drawPlate, drawRamekin } from '../tableware/crockery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawVegetablePair = () => [
  drawAt({ x: 10 }, drawGrilledPepper),
  drawAt({ x: -8 }, drawGrilledOnion),
];

const drawTikkaSkewer = () =>
  drawSkewer(cycleDrawers(drawTikkaChicken, drawVegetablePair), {
    length: 420,
    pieceCount: 7,
  });

const drawFood = () => [
  drawAt({ x: -84, y: -122, angle: -30 }, () =>
    drawWhiteRice({ rx: 156, ry: 112 }),
  ),
  drawRamekin({ x: 128, y: -152, scale: 1.25 }, [
    drawHerbYogurt(),
    drawAt({ angle: -40, scale: 0.55 }, drawMintSprig),
  ]),
  drawCopies(drawTikkaSkewer, [
    { x: -8, y: 0, angle: -22, scale: 1.25 },
    { x: 22, y: 86, angle: -21, scale: 1.25 },
    { x: 52, y: 168, angle: -23, scale: 1.1 },
  ]),
  scatterPieces(drawChoppedHerb, { y: 40, rx: 200, ry: 170, count: 70 }),
  packPieces(drawCorianderLeaf, { x: -95, y: -135, rx: 26, spacing: 34 }),
];

export const drawChickenTikka = () => [
  drawTable('#b9a2d4'),
  drawNapkin({ corner: 'bottomLeft', stripeColour: '#d9822a' }),
  drawPlate('#2f4a52'),
  drawFood(),
  drawRamekin({ x: -378, y: -205 }, drawPaprikaHeap()),
  drawAt({ x: 385, y: -200, angle: -110, scale: 1.2 }, drawMintSprig),
  drawCopies(drawLemonWedge, [
    { x: 392, y: 140, angle: -60, scale: 1.2 },
    { x: 355, y: 225, angle: -10, scale: 1.2 },
  ]),
];
