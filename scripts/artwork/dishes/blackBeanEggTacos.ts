import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies } from '../canvas/layout';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { drawSpringOnionRing } from '../ingredients/alliums';
import { drawTortilla } from '../ingredients/breads';
import { drawLimeWedge } from '../ingredients/citrus';
import { drawFetaCrumb } from '../ingredients/dairy';
import { drawScrambledEgg } from '../ingredients/eggs';
import { drawAvocadoHalf, drawAvocadoSlice } from '../ingredients/fruit';
import { drawCorianderLeaf } from '../ingredients/herbs';
import { drawBlackBean } from '../ingredients/pulses';
import { drawDicedTomato } from '../ingredients/tomatoes';
import { drawPlate, drawRamekin } from '../tableware/crockery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const TORTILLA_BACK_PATH = 'M-158 62C-176 -150 176 -150 158 62Q0 78 -158 62Z';
const TORTILLA_FRONT_PATH =
  'M-160 62C-140 -56 140 -56 160 62Q160 76 140 78Q0 88 -140 78Q-160 76 -160 62Z';

const drawFilling = () => [
  packPieces(drawBlackBean, {
    y: -12,
    rx: 142,
    ry: 76,
    spacing: 15,
    scale: 1.1,
  }),
  packPieces(drawScrambledEgg, {
    y: -14,
    rx: 126,
    ry: 50,
    spacing: 31,
    scale: 1.15,
  }),
  drawCopies(drawAvocadoSlice, [
    { x: -78, y: -10, angle: -32, scale: 0.75 },
    { x: 76, y: -12, angle: 28, scale: 0.75 },
  ]),
  packPieces(drawDicedTomato, {
    y: -36,
    rx: 122,
    ry: 48,
    spacing: 35,
    scale: 1.1,
  }),
  packPieces(drawFetaCrumb, {
    y: -36,
    rx: 120,
    ry: 46,
    spacing: 36,
    scale: 0.85,
  }),
  packPieces(drawCorianderLeaf, {
    y: -62,
    rx: 105,
    ry: 24,
    spacing: 62,
    scale: 0.8,
  }),
];

const drawTaco = () => [
  drawTortilla(TORTILLA_BACK_PATH),
  applyRelief({ height: 3 }, drawFilling()),
  drawTortilla(TORTILLA_FRONT_PATH),
];

export const drawBlackBeanEggTacos = () => [
  drawTable('#f4b09a'),
  drawNapkin({ corner: 'topLeft', stripeColour: '#1f8a94' }),
  drawPlate('#2b9aa2'),
  drawCopies(drawTaco, [
    { x: -42, y: -146, angle: -18, scale: 1.08 },
    { x: -14, y: -4, angle: -14, scale: 1.16 },
    { x: 26, y: 136, angle: -18, scale: 1.04 },
  ]),
  drawCopies(drawLimeWedge, [
    { x: 200, y: -92, angle: -115, scale: 1.2 },
    { x: -176, y: 162, angle: 35, scale: 1.1 },
  ]),
  drawAt({ x: 388, y: 180, angle: -25 }, drawAvocadoHalf),
  drawRamekin({ x: 380, y: -200 }, [
    packPieces(drawDicedTomato, { rx: 50, spacing: 11 }),
    scatterPieces(drawSpringOnionRing, { rx: 40, count: 7, scale: 0.8 }),
  ]),
  packPieces(drawCorianderLeaf, {
    x: -372,
    y: 210,
    rx: 48,
    spacing: 60,
    scale: 1.1,
  }),
];
