import { drawAt, drawCopies, drawRing } from '../canvas/layout';
import { createBlob } from '../canvas/paths';
import { packPieces, randomisePose, scatterPieces } from '../canvas/scatter';
import { drawGarlicClove, drawSpringOnionRing } from '../ingredients/alliums';
import { drawBeefStrip } from '../ingredients/beef';
import { drawWhiteRice } from '../ingredients/grains';
import { drawBroccoliFloret } from '../ingredients/greenVegetables';
import { drawSesameSeed } from '../ingredients/nutsAndSeeds';
import { drawDip, drawSauce } from '../ingredients/sauces';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawChopsticks } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawWhiteRice({ rx: CONTENTS_RADIUS }),
  drawAt({ x: 48, y: 40 }, () => [
    drawSauce(createBlob({ rx: 196, vertexCount: 16 }), {
      colour: '#6b3414',
      patchColour: '#401a08',
    }),
    packPieces(drawBeefStrip, { rx: 168, spacing: 52, scale: 1.05 }),
    drawRing(randomisePose(drawBroccoliFloret), {
      count: 6,
      radius: 142,
      scale: 1.05,
    }),
    packPieces(drawBeefStrip, { rx: 66, spacing: 54, scale: 1.1 }),
    packPieces(drawSpringOnionRing, { rx: 175, spacing: 66, scale: 1.1 }),
    scatterPieces(drawSesameSeed, { rx: 175, count: 150 }),
  ]),
];

export const drawBeefBroccoliStirFry = () => [
  drawTable('#dd9c8c'),
  drawNapkin({ corner: 'topRight', stripeColour: '#9c3026' }),
  drawBowl('#2e3a44', drawFood()),
  drawAt({ x: 372, y: 40, angle: 6 }, drawChopsticks),
  drawRamekin({ x: -376, y: -200 }, [
    drawDip('#e2c890'),
    scatterPieces(drawSesameSeed, { rx: 50, count: 520 }),
  ]),
  drawCopies(drawGarlicClove, [
    { x: -392, y: 175, angle: 40 },
    { x: -345, y: 240, angle: -30 },
  ]),
];
