import { drawAt, drawCopies, drawRing } from '../canvas/layout';
import {
  cycleDrawers,
  packPieces,
  randomisePose,
  scatterPieces,
} from '../canvas/scatter';
import { drawSpringOnionRing } from '../ingredients/alliums';
import { drawToast } from '../ingredients/breads';
import { drawFetaCrumb, drawFetaCube } from '../ingredients/dairy';
import { drawOmeletteLayer, drawWholeEgg } from '../ingredients/eggs';
import { drawDillSprig } from '../ingredients/herbs';
import { drawSpinachLeaf, drawWiltedSpinach } from '../ingredients/leaves';
import { drawBlackPepper } from '../ingredients/seasonings';
import { drawTomatoHalf } from '../ingredients/tomatoes';
import { drawPlate, PORCELAIN } from '../tableware/crockery';
import { drawFork, drawKnife } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const LOWER_LAYER_PATH =
  'M-232 -50Q0 -84 232 -50C240 70 130 158 0 158C-130 158 -240 70 -232 -50Z';
const UPPER_LAYER_PATH =
  'M-232 -46Q-236 -66 -206 -70Q0 -96 206 -70Q236 -66 232 -46Q222 6 178 32Q150 66 100 72Q56 98 6 90Q-48 98 -92 74Q-146 68 -176 32Q-222 8 -232 -46Z';

const drawOmelette = () => [
  drawOmeletteLayer(LOWER_LAYER_PATH),
  packPieces(drawWiltedSpinach, { y: 36, rx: 188, ry: 94, spacing: 19 }),
  packPieces(drawFetaCube, {
    y: 48,
    rx: 178,
    ry: 82,
    spacing: 62,
    scale: 0.75,
  }),
  packPieces(drawFetaCrumb, { y: 46, rx: 190, ry: 92, spacing: 30 }),
  drawOmeletteLayer(UPPER_LAYER_PATH),
  packPieces(drawWiltedSpinach, { rx: 160, ry: 46, spacing: 66, scale: 0.6 }),
  packPieces(cycleDrawers(drawFetaCrumb, drawSpringOnionRing), {
    rx: 140,
    ry: 44,
    spacing: 30,
    scale: 1.1,
  }),
  drawAt({ angle: -20, scale: 1.2 }, drawDillSprig),
  scatterPieces(drawBlackPepper, { rx: 190, ry: 66, count: 70 }),
];

export const drawSpinachFetaOmelette = () => [
  drawTable('#a9cfe0'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#3f7c9c' }),
  drawPlate(PORCELAIN),
  drawAt({ x: 136, y: -56, angle: 22, scale: 1 }, drawToast),
  drawAt({ x: 96, y: 142 }, () => [
    drawRing(drawSpinachLeaf, { count: 7, radius: 24 }),
    drawRing(randomisePose(drawTomatoHalf), {
      count: 3,
      radius: 40,
      scale: 1.2,
    }),
  ]),
  drawAt({ x: -62, y: -20, angle: 108, scale: 1.08 }, drawOmelette),
  drawAt({ x: 352, y: 30, angle: -4 }, drawFork),
  drawAt({ x: 412, y: 30, angle: -2 }, drawKnife),
  drawCopies(drawWholeEgg, [
    { x: -385, y: -215, angle: 40, scale: 0.8 },
    { x: -400, y: -105, angle: -25, scale: 0.8 },
  ]),
  drawCopies(drawSpinachLeaf, [
    { x: -400, y: 230, angle: -80, scale: 1.2 },
    { x: -375, y: 255, angle: -20, scale: 1.1 },
  ]),
];
