import { applyRelief } from '../canvas/filters';
import { drawCopies, drawRow } from '../canvas/layout';
import { cycleDrawers, packPieces } from '../canvas/scatter';
import { drawRedOnionSlice } from '../ingredients/alliums';
import { drawPitta } from '../ingredients/breads';
import { drawLemonWedge } from '../ingredients/citrus';
import { drawHerbYogurt } from '../ingredients/dairy';
import { drawSouvlakiChicken } from '../ingredients/poultry';
import { drawCucumberSlice } from '../ingredients/saladVegetables';
import { drawSkewer } from '../ingredients/skewers';
import { drawTomatoHalf } from '../ingredients/tomatoes';
import { drawBoard } from '../tableware/board';
import { drawRamekin } from '../tableware/crockery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawChickenSkewer = () =>
  drawSkewer(drawSouvlakiChicken, { length: 410, pieceCount: 5 });

const drawToppedPitta = () => [
  drawPitta(),
  applyRelief(
    { height: 2 },
    drawRow(drawHerbYogurt, {
      count: 3,
      from: { y: -92, scale: 1.6 },
      to: { y: 92 },
    }),
  ),
  [-90, 90].map(x =>
    drawRow(cycleDrawers(drawCucumberSlice, drawTomatoHalf), {
      count: 5,
      from: { x, y: -98 },
      to: { y: 98, angle: 120 },
    }),
  ),
  packPieces(drawRedOnionSlice, { rx: 86, ry: 140, spacing: 84, scale: 0.9 }),
  drawCopies(drawChickenSkewer, [
    { x: -40, y: 10, angle: 91, scale: 1.05 },
    { x: 41, y: -8, angle: 89, scale: 1.05 },
  ]),
];

export const drawChickenSouvlakiPitta = () => [
  drawTable('#8fbce6'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#2a5ca8' }),
  drawBoard('#9c6636'),
  drawCopies(drawToppedPitta, [
    { x: -146, y: -16, angle: 12 },
    { x: 146, y: 18, angle: 15 },
  ]),
  drawRamekin({ x: -408, y: -190, scale: 0.85 }, drawHerbYogurt()),
  drawCopies(drawLemonWedge, [
    { x: -405, y: 170, angle: 50, scale: 1.2 },
    { x: 402, y: -225, angle: -30, scale: 1.2 },
  ]),
];
