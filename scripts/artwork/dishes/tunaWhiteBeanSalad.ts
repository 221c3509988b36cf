import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRing } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { fillPath } from '../canvas/svg';
import { drawRedOnionSlice } from '../ingredients/alliums';
import { drawLemonWedge } from '../ingredients/citrus';
import { drawTunaChunk } from '../ingredients/fish';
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
  fillPath(createCircle(CONTENTS_RADIUS), '#b9c98a'),
  packPieces(drawRocketLeaf, { rx: 245, spacing: 34, scale: 1.3 }),
  applyRelief(
    { height: 4 },
    packPieces(drawWhiteBean, { rx: 196, spacing: 27, scale: 1.3 }),
  ),
  drawRing(drawTomatoHalf, {
    count: 7,
    radius: 178,
    startAngle: 10,
    scale: 1.15,
  }),
  packPieces(drawRedOnionSlice, { rx: 185, spacing: 105, scale: 1.1 }),
  packPieces(drawTunaChunk, { rx: 122, spacing: 76, scale: 1.25 }),
  packPieces(drawCaper, { rx: 200, spacing: 74 }),
  packPieces(drawParsleyLeaf, { rx: 150, spacing: 125, scale: 0.85 }),
  scatterPieces(cycleDrawers(drawChoppedHerb, drawBlackPepper), {
    rx: 200,
    count: 150,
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
