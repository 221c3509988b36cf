import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { packPieces, scatterPieces } from '../canvas/scatter';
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
  applyRelief(
    { height: 3 },
    [-48, 0, 44].map(y => drawCottageCheese({ y, rx: 71, ry: 40 })),
  ),
  drawRow(drawCucumberSlice, {
    count: 5,
    from: { x: -38, y: 30, scale: 0.68 },
    to: { x: 16, y: -54, angle: 80 },
  }),
  drawRow(drawRadishSlice, {
    count: 5,
    from: { x: 0, y: 56, scale: 0.64 },
    to: { x: 48, y: -18 },
  }),
  packPieces(drawSnippedChive, { rx: 70, ry: 84, spacing: 18, scale: 0.55 }),
  scatterPieces(drawBlackPepper, { rx: 68, ry: 80, count: 90, scale: 0.5 }),
];

export const drawCottageCheeseToast = () => [
  drawTable('#cde6b8'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#d04468' }),
  drawPlate('#e9a9b0'),
  drawAt({ y: 2, angle: -12, scale: 2 }, drawToppedToast),
  drawAt({ x: 368, y: 20, angle: -4 }, drawKnife),
  drawAt({ x: -385, y: -110, angle: 14 }, drawChiveBunch),
  drawCopies(drawRadishSlice, [
    { x: -385, y: 190, scale: 1.3 },
    { x: -340, y: 235, scale: 1.2 },
  ]),
];
