import { drawAt, drawCopies } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { drawToast } from '../ingredients/breads';
import { drawLemonWedge } from '../ingredients/citrus';
import { drawCodChunk } from '../ingredients/fish';
import { drawParsleyLeaf } from '../ingredients/herbs';
import { drawWiltedSpinach } from '../ingredients/leaves';
import { drawPepperStrip } from '../ingredients/peppers';
import { drawChickpea } from '../ingredients/pulses';
import { drawSauce } from '../ingredients/sauces';
import { drawChoppedHerb } from '../ingredients/seasonings';
import { CONTENTS_RADIUS } from '../tableware/crockery';
import { drawNapkin } from '../tableware/napkin';
import { drawPan } from '../tableware/pan';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawSauce(createCircle(CONTENTS_RADIUS), {
    colour: '#dc4e1c',
    patchColour: '#b02a10',
  }),
  packPieces(
    cycleDrawers(drawWiltedSpinach, drawWiltedSpinach, drawPepperStrip),
    { rx: 235, spacing: 62 },
  ),
  packPieces(drawChickpea, { rx: 244, spacing: 35, scale: 1.05 }),
  drawCopies(drawCodChunk, [
    { x: -84, y: -104, angle: -25, scale: 1.5 },
    { x: 104, y: -74, angle: 40, scale: 1.45 },
    { x: 76, y: 110, angle: -15, scale: 1.5 },
    { x: -110, y: 78, angle: 60, scale: 1.4 },
  ]),
  packPieces(drawParsleyLeaf, { rx: 26, spacing: 32, scale: 1.05 }),
  scatterPieces(drawChoppedHerb, { rx: 235, count: 70 }),
];

export const drawCodChickpeaStew = () => [
  drawTable('#e6d8bc'),
  drawNapkin({ corner: 'topLeft', stripeColour: '#27568c' }),
  drawAt({ x: 385, y: 205, angle: 24, scale: 0.9 }, drawToast),
  drawPan('#27568c', drawFood()),
  drawCopies(drawLemonWedge, [
    { x: -372, y: 225, angle: 25, scale: 1.25 },
    { x: 385, y: -250, angle: -20, scale: 1.15 },
  ]),
];
