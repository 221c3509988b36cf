import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRing } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import {
  cycleDrawers,
  packPieces,
  randomisePose,
  scatterPieces,
} from '../canvas/scatter';
import { fillPath } from '../canvas/svg';
import { drawRedOnionSlice } from '../ingredients/alliums';
import { drawLemonWedge } from '../ingredients/citrus';
import { drawTunaChunk, drawTunaFlake } from '../ingredients/fish';
import { drawCaper } from '../ingredients/greenVegetables';
import { drawParsleyLeaf } from '../ingredients/herbs';
import { drawRocketLeaf } from '../ingredients/leaves';
import { drawWhiteBean } from '../ingredients/pulses';
import { drawBlackPepper, drawChoppedHerb } from '../ingredients/seasonings';
import { drawTomatoHalf, drawWholeTomato } from '../ingredients/tomatoes';
import { CONTENTS_RADIUS, drawBowl } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  fillPath(createCircle(CONTENTS_RADIUS), '#2c5a24'),
  packPieces(drawRocketLeaf, { rx: 250, spacing: 36, scale: 1.3 }),
  applyRelief(
    { height: 4 },
    packPieces(drawWhiteBean, { rx: 226, spacing: 36, scale: 1.25 }),
  ),
  packPieces(drawRocketLeaf, { rx: 190, spacing: 130, scale: 1.1 }),
  packPieces(drawTunaFlake, { rx: 210, spacing: 95, scale: 0.7 }),
  drawRing(randomisePose(drawTomatoHalf), {
    count: 7,
    radius: 184,
    startAngle: 10,
    scale: 1.15,
  }),
  packPieces(drawRedOnionSlice, { rx: 190, spacing: 92, scale: 1.1 }),
  packPieces(drawTunaChunk, { rx: 92, spacing: 58, scale: 1.4 }),
  packPieces(drawCaper, { rx: 200, spacing: 84 }),
  packPieces(drawParsleyLeaf, { rx: 150, spacing: 145, scale: 0.85 }),
  scatterPieces(cycleDrawers(drawChoppedHerb, drawBlackPepper), {
    rx: 200,
    count: 110,
  }),
];

export const drawTunaWhiteBeanSalad = () => [
  drawTable('#f3df9e'),
  drawNapkin({ corner: 'bottomLeft', stripeColour: '#2f62a8' }),
  drawBowl('#3a6cb4', drawFood()),
  drawAt({ x: 364, y: 80, angle: 5 }, drawFork),
  drawCopies(drawWholeTomato, [
    { x: 350, y: -240 },
    { x: 412, y: -195, angle: 30 },
  ]),
  drawCopies(drawLemonWedge, [
    { x: -395, y: -225, angle: -30, scale: 1.25 },
    { x: -345, y: -170, angle: 15, scale: 1.15 },
  ]),
];
