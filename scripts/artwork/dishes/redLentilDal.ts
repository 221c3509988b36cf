import { createSpiral } from '../canvas/curves';
import { drawAt } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { drawWhiteRice } from '../ingredients/grains';
import { drawCorianderLeaf } from '../ingredients/herbs';
import { drawChilliRing, drawWholeChilli } from '../ingredients/peppers';
import { drawCookedRedLentil, drawRedLentil } from '../ingredients/pulses';
import { drawDrizzle, drawSauce } from '../ingredients/sauces';
import { drawDicedTomato } from '../ingredients/tomatoes';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawSpoon } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawCoconutSpiral = () =>
  drawDrizzle(createSpiral({ startRadius: 6, endRadius: 96, turnCount: 2.3 }), {
    colour: '#fff6e2',
    width: 15,
  });

const drawFood = () => [
  drawSauce(createCircle(CONTENTS_RADIUS), {
    colour: '#f2a826',
    patchColour: '#dc7412',
  }),
  scatterPieces(drawCookedRedLentil, { rx: CONTENTS_RADIUS, count: 1100 }),
  packPieces(drawDicedTomato, { rx: 235, spacing: 88, scale: 0.85 }),
  drawAt({ x: -152, y: -40, angle: 14 }, () =>
    drawWhiteRice({ rx: 128, ry: 196 }),
  ),
  drawAt({ x: 105, y: 26 }, drawCoconutSpiral),
  packPieces(drawChilliRing, {
    x: 95,
    y: 15,
    rx: 115,
    ry: 190,
    spacing: 95,
    scale: 1.25,
  }),
  packPieces(drawCorianderLeaf, {
    x: -14,
    rx: 40,
    ry: 66,
    spacing: 46,
    scale: 1.2,
  }),
  packPieces(drawCorianderLeaf, {
    x: 100,
    y: 20,
    rx: 110,
    ry: 200,
    spacing: 170,
    scale: 0.85,
  }),
];

export const drawRedLentilDal = () => [
  drawTable('#ebbf98'),
  drawNapkin({ corner: 'topRight', stripeColour: '#c25a3a' }),
  drawBowl('#2c7482', drawFood()),
  drawAt({ x: 366, y: 50, angle: 7 }, drawSpoon),
  drawRamekin(
    { x: -372, y: -195 },
    scatterPieces(drawRedLentil, { rx: 52, count: 380 }),
  ),
  drawAt({ x: -375, y: 215, angle: 50 }, drawWholeChilli),
  drawAt({ x: -410, y: 70, angle: -70, scale: 1.2 }, drawCorianderLeaf),
];
