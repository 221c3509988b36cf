import { applyRelief } from '../canvas/filters';
import { drawAt } from '../canvas/layout';
import { createBlob } from '../canvas/paths';
import { cycleDrawers, packPieces } from '../canvas/scatter';
import { drawSpringOnionRing } from '../ingredients/alliums';
import { drawLimeWedge } from '../ingredients/citrus';
import { drawWhiteRice } from '../ingredients/grains';
import { drawMangetout } from '../ingredients/greenVegetables';
import { drawPeanut } from '../ingredients/nutsAndSeeds';
import { drawPepperStrip } from '../ingredients/peppers';
import { drawDip, drawSauce } from '../ingredients/sauces';
import { drawTempehCube } from '../ingredients/soy';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawChopsticks } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const PEANUT_SAUCE_COLOUR = '#cf8c3e';

const drawFood = () => [
  drawWhiteRice({ rx: CONTENTS_RADIUS }),
  drawAt({ x: -46, y: 38 }, () => [
    drawSauce(createBlob({ rx: 196, vertexCount: 16 }), {
      colour: PEANUT_SAUCE_COLOUR,
      patchColour: '#a45a1c',
    }),
    applyRelief(
      { height: 4 },
      packPieces(cycleDrawers(drawMangetout, drawPepperStrip), {
        rx: 175,
        spacing: 42,
        scale: 1.1,
      }),
    ),
    applyRelief(
      { height: 5 },
      packPieces(drawTempehCube, { rx: 155, spacing: 78, scale: 1.1 }),
    ),
    packPieces(cycleDrawers(drawPeanut, drawSpringOnionRing), {
      rx: 180,
      spacing: 56,
      scale: 1.05,
    }),
  ]),
  drawAt({ x: 168, y: -112, angle: -125, scale: 1.3 }, drawLimeWedge),
];

export const drawPeanutTempehStirFry = () => [
  drawTable('#cfd896'),
  drawNapkin({ corner: 'bottomLeft', stripeColour: '#a8502a' }),
  drawBowl('#b85a36', drawFood()),
  drawAt({ x: 372, y: 70, angle: -5 }, drawChopsticks),
  drawRamekin({ x: -376, y: -205 }, drawDip(PEANUT_SAUCE_COLOUR)),
  packPieces(drawPeanut, {
    x: 375,
    y: -230,
    rx: 54,
    ry: 42,
    spacing: 36,
    scale: 1.3,
  }),
];
