import { applyBumpMap, applyRelief } from '../canvas/filters';
import { drawAt, drawRing } from '../canvas/layout';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { drawSpringOnionRing } from '../ingredients/alliums';
import { drawLimeSlice, drawLimeWedge } from '../ingredients/citrus';
import { drawLettuceCup } from '../ingredients/greenVegetables';
import { drawCorianderLeaf } from '../ingredients/herbs';
import { drawMintSprig } from '../ingredients/leaves';
import { drawPeanut } from '../ingredients/nutsAndSeeds';
import { drawChilliRing, drawWholeChilli } from '../ingredients/peppers';
import { drawTurkeyMince } from '../ingredients/poultry';
import { drawCarrotMatchstick } from '../ingredients/rootVegetables';
import { drawPlate, drawRamekin } from '../tableware/crockery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFilledCup = () => [
  drawLettuceCup(),
  applyRelief({ height: 4 }, [
    applyBumpMap(
      { bumpSize: 9, depth: 1.6, gloss: 0.6 },
      packPieces(drawTurkeyMince, { rx: 80, ry: 60, spacing: 8, scale: 0.85 }),
    ),
  ]),
  packPieces(drawCarrotMatchstick, {
    rx: 46,
    ry: 34,
    spacing: 34,
    scale: 0.75,
  }),
  packPieces(cycleDrawers(drawSpringOnionRing, drawPeanut, drawChilliRing), {
    rx: 60,
    ry: 44,
    spacing: 33,
    scale: 0.9,
  }),
  scatterPieces(drawCorianderLeaf, { rx: 22, count: 1, scale: 0.8 }),
];

export const drawTurkeyLettuceCups = () => [
  drawTable('#f6cf8a'),
  drawNapkin({ corner: 'topRight', stripeColour: '#c8502c' }),
  drawPlate('#4a3f4c'),
  drawRing(drawFilledCup, {
    count: 4,
    radius: 152,
    startAngle: -58,
    scale: 1.08,
  }),
  drawAt({ scale: 1.05 }, drawLimeSlice),
  drawRamekin(
    { x: -378, y: -200 },
    packPieces(drawPeanut, { rx: 48, spacing: 11 }),
  ),
  drawAt({ x: 385, y: 150, angle: 110 }, drawWholeChilli),
  drawAt({ x: -392, y: 130, angle: -60, scale: 1.1 }, drawMintSprig),
  drawAt({ x: -350, y: 225, angle: 20, scale: 1.2 }, drawLimeWedge),
];
