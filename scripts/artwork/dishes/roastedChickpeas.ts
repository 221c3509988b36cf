import { applyRelief } from '../canvas/filters';
import { createCircle } from '../canvas/paths';
import { cycleDrawers, packPieces } from '../canvas/scatter';
import { fillPath } from '../canvas/svg';
import { drawPumpkinSeed } from '../ingredients/nutsAndSeeds';
import { drawRoastedChickpea } from '../ingredients/pulses';
import { drawPaprikaHeap } from '../ingredients/seasonings';
import {
  CONTENTS_RADIUS,
  drawBowl,
  drawRamekin,
  PORCELAIN,
} from '../tableware/crockery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  fillPath(createCircle(CONTENTS_RADIUS), '#7a3c14'),
  packPieces(drawRoastedChickpea, { rx: 252, spacing: 28, scale: 1.4 }),
  // Darkens the lower layer so that the upper chickpeas stand out.
  fillPath(createCircle(CONTENTS_RADIUS), '#7a3208', { opacity: 0.36 }),
  applyRelief(
    { height: 5 },
    packPieces(drawRoastedChickpea, { rx: 228, spacing: 41, scale: 1.55 }),
  ),
  packPieces(drawPumpkinSeed, { rx: 235, spacing: 70, scale: 1.4 }),
];

export const drawRoastedChickpeas = () => [
  drawTable('#7fb5b0'),
  drawNapkin({ corner: 'topRight', stripeColour: '#c8642a' }),
  drawBowl(PORCELAIN, drawFood()),
  drawRamekin({ x: -376, y: -200 }, drawPaprikaHeap()),
  [-378, 378].map(x =>
    packPieces(cycleDrawers(drawRoastedChickpea, drawPumpkinSeed), {
      x,
      y: 215,
      rx: 62,
      spacing: 54,
      scale: 1.45,
    }),
  ),
];
