import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { drawLemonSlice } from '../ingredients/citrus';
import { drawHerbYogurt } from '../ingredients/dairy';
import { drawSalmonFillet } from '../ingredients/fish';
import { drawAsparagusSpear } from '../ingredients/greenVegetables';
import { drawDillSprig } from '../ingredients/herbs';
import { drawRoastPotato } from '../ingredients/rootVegetables';
import { drawPlate, drawRamekin, PORCELAIN } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawRow(drawAsparagusSpear, {
    count: 6,
    from: { x: -58, y: -188, angle: -22, scale: 1 },
    to: { x: -36, y: -66, scale: 1.3 },
  }),
  drawRow(drawRoastPotato, {
    count: 4,
    from: { x: -44, y: 212, scale: 1.05 },
    to: { x: 186, y: 122, angle: 200 },
  }),
  drawRow(drawRoastPotato, {
    count: 5,
    from: { x: -112, y: 178, scale: 1.05 },
    to: { x: 208, y: 48, angle: 290 },
  }),
  drawAt({ x: -12, y: 22, angle: -22, scale: 1.14 }, drawSalmonFillet),
  drawCopies(drawLemonSlice, [
    { x: 108, y: -28 },
    { x: 58, y: -4, angle: 20 },
  ]),
  drawAt({ x: -70, y: 44, angle: 170, scale: 1.25 }, drawDillSprig),
];

export const drawSalmonAsparagus = () => [
  drawTable('#9dbcc6'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#3f6f80' }),
  drawPlate(PORCELAIN),
  drawFood(),
  drawAt({ x: 362, y: 30, angle: -5 }, drawFork),
  drawRamekin({ x: -375, y: -200 }, drawHerbYogurt()),
  drawAt({ x: -385, y: 50 }, drawLemonSlice),
  drawAt({ x: -365, y: 205, angle: -70, scale: 1.6 }, drawDillSprig),
];
