import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { drawToast } from '../ingredients/breads';
import { drawCottageCheese } from '../ingredients/dairy';
import { drawChiveBunch, drawSnippedChive } from '../ingredients/herbs';
import {
  drawCucumberSlice,
  drawRadishSlice,
} from '../ingredients/saladVegetables';
import { drawBlackPepper } from '../ingredients/seasonings';
import { drawPlate } from '../tableware/crockery';
import { drawKnife } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawToppedToast = () => [
  drawToast(),
  drawCottageCheese({ y: -2, rx: 72, ry: 86 }),
  drawRow(cycleDrawers(drawCucumberSlice, drawRadishSlice), {
    count: 4,
    from: { x: -34, y: -50, scale: 0.75 },
    to: { x: -22, y: 32 },
  }),
  drawRow(cycleDrawers(drawRadishSlice, drawCucumberSlice), {
    count: 3,
    from: { x: 30, y: -14, scale: 0.75 },
    to: { x: 36, y: 46 },
  }),
  packPieces(drawSnippedChive, { rx: 66, ry: 80, spacing: 23, scale: 0.7 }),
  scatterPieces(drawBlackPepper, { rx: 68, ry: 80, count: 60, scale: 0.6 }),
];

export const drawCottageCheeseToast = () => [
  drawTable('#cde6b8'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#d04468' }),
  drawPlate('#e9a9b0'),
  drawAt({ y: 2, angle: -12, scale: 2.1 }, drawToppedToast),
  drawAt({ x: 368, y: 20, angle: -4 }, drawKnife),
  drawAt({ x: -385, y: -110, angle: 14 }, drawChiveBunch),
  drawCopies(drawRadishSlice, [
    { x: -385, y: 190, scale: 1.3 },
    { x: -340, y: 235, scale: 1.2 },
  ]),
];
