import { drawAt, drawRing } from '../canvas/layout';
import { scatterPieces } from '../canvas/scatter';
import { drawDevilledEgg, drawWholeEgg } from '../ingredients/eggs';
import { drawChiveBunch } from '../ingredients/herbs';
import { drawPaprika, drawPaprikaHeap } from '../ingredients/seasonings';
import { drawPlate, drawRamekin } from '../tableware/crockery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

export const drawDevilledEggs = () => [
  drawTable('#f8d4b8'),
  drawNapkin({ corner: 'topLeft', stripeColour: '#3c7a6c' }),
  drawPlate('#4c8c7e'),
  scatterPieces(drawPaprika, { rx: 255, count: 160, scale: 0.8 }),
  drawRing(drawDevilledEgg, {
    count: 7,
    radius: 178,
    startAngle: -90,
    scale: 1.16,
  }),
  drawAt({ angle: 40, scale: 1.16 }, drawDevilledEgg),
  drawRamekin({ x: -372, y: 215 }, drawPaprikaHeap()),
  drawAt({ x: 385, y: 110, angle: 12 }, drawChiveBunch),
  drawAt({ x: 375, y: -205, angle: 130, scale: 0.95 }, drawWholeEgg),
];
