import { drawAt, drawRing } from '../canvas/layout';
import {
  cycleDrawers,
  packPieces,
  randomisePose,
  scatterPieces,
} from '../canvas/scatter';
import { drawSpringOnionRing } from '../ingredients/alliums';
import { drawScrambledEgg } from '../ingredients/eggs';
import { drawFriedRice, drawFriedRiceGrain } from '../ingredients/grains';
import { drawPrawn } from '../ingredients/prawn';
import { drawPea } from '../ingredients/pulses';
import { drawDicedCarrot } from '../ingredients/rootVegetables';
import { drawDip } from '../ingredients/sauces';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawChopsticks } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawFriedRice({ rx: CONTENTS_RADIUS }),
  packPieces(drawScrambledEgg, { rx: 230, spacing: 74 }),
  packPieces(cycleDrawers(drawPea, drawDicedCarrot, drawPea), {
    rx: 240,
    spacing: 37,
  }),
  scatterPieces(drawFriedRiceGrain, { rx: 245, count: 260 }),
  drawRing(randomisePose(drawPrawn), {
    count: 5,
    radius: 142,
    startAngle: 15,
    scale: 1.6,
  }),
  packPieces(drawSpringOnionRing, { rx: 52, spacing: 20, scale: 1.25 }),
];

export const drawShrimpFriedRice = () => [
  drawTable('#9fd4d2'),
  drawNapkin({ corner: 'topLeft', stripeColour: '#24507c' }),
  drawBowl('#264a78', drawFood()),
  drawAt({ x: 372, y: 60, angle: -5 }, drawChopsticks),
  drawRamekin({ x: -372, y: 215 }, [
    drawDip('#44200e'),
    scatterPieces(drawSpringOnionRing, { rx: 26, count: 3 }),
  ]),
  packPieces(drawPea, {
    x: 375,
    y: -235,
    rx: 52,
    ry: 40,
    spacing: 34,
    scale: 1.1,
  }),
];
