import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { drawLimeSlice, drawLimeWedge } from '../ingredients/citrus';
import { drawAvocadoSlice } from '../ingredients/fruit';
import { drawSweetcornKernel } from '../ingredients/grains';
import { drawCorianderLeaf } from '../ingredients/herbs';
import { drawPumpkinSeed } from '../ingredients/nutsAndSeeds';
import { drawDicedPepper } from '../ingredients/peppers';
import {
  drawBlackBean,
  drawKidneyBean,
  drawPintoBean,
} from '../ingredients/pulses';
import { drawSauce } from '../ingredients/sauces';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawSpoon } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawSauce(createCircle(CONTENTS_RADIUS), {
    colour: '#d9541e',
    patchColour: '#ac3010',
  }),
  applyRelief(
    { height: 2 },
    packPieces(
      cycleDrawers(
        drawKidneyBean,
        drawBlackBean,
        drawKidneyBean,
        drawPintoBean,
      ),
      { rx: 250, spacing: 34, scale: 1.3 },
    ),
  ),
  packPieces(
    cycleDrawers(drawSweetcornKernel, drawSweetcornKernel, drawDicedPepper),
    { rx: 240, spacing: 46, scale: 1.15 },
  ),
  applyRelief({ height: 4 }, [
    drawRow(drawAvocadoSlice, {
      count: 4,
      from: { x: 92, y: -78, angle: 62, scale: 1.15 },
      to: { x: 12, y: -14, angle: 28 },
    }),
  ]),
  packPieces(drawPumpkinSeed, {
    x: 0,
    y: 76,
    rx: 62,
    ry: 38,
    spacing: 17,
    scale: 1.2,
  }),
  packPieces(drawCorianderLeaf, {
    x: -62,
    y: 14,
    rx: 46,
    spacing: 44,
    scale: 1.2,
  }),
  drawAt({ x: 166, y: 112, angle: -55, scale: 1.3 }, drawLimeWedge),
];

export const drawThreeBeanChilli = () => [
  drawTable('#e6b85e'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#a8341c' }),
  drawBowl('#f4ecdc', drawFood()),
  drawAt({ x: 370, y: 20, angle: -6 }, drawSpoon),
  drawRamekin(
    { x: -376, y: 200 },
    scatterPieces(drawPumpkinSeed, { rx: 50, count: 150 }),
  ),
  drawCopies(drawLimeSlice, [
    { x: -388, y: -180, scale: 1.1 },
    { x: -330, y: -238, scale: 0.9 },
  ]),
];
