import { applyMottling } from '../canvas/filters';
import { drawRing } from '../canvas/layout';
import { WHITE } from '../canvas/lighting';
import {
  createBlob,
  createCircle,
  createEllipse,
  createRectangle,
} from '../canvas/paths';
import { drawDome, drawSlab, drawStrand } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';
import { drawDicedPiece } from './dicedPiece';

const PEPPER_COLOURS = { colour: '#e02a1c', sideColour: '#a01410' };

export const drawDicedPepper = () => drawDicedPiece(PEPPER_COLOURS);

export const drawPepperStrip = () => [
  drawSlab(
    'M-52 16Q-50 -10 -20 -13Q25 -18 54 2L48 14Q20 -2 -18 2Q-36 4 -39 19Z',
    { ...PEPPER_COLOURS, height: 4 },
  ),
  strokePath('M-40 -1Q-20 -13 26 -7', {
    colour: '#ffb09a',
    width: 2.4,
    opacity: 0.75,
  }),
];

export const drawGrilledPepper = () => [
  applyMottling({ colour: '#5c120a', patchSize: 24 }, [
    drawSlab(
      createRectangle({ width: 22, height: 62, rounding: 0.3, jitter: 4 }),
      { ...PEPPER_COLOURS, height: 4 },
    ),
  ]),
  strokePath('M-3 -20Q-6 0 -3 14', {
    colour: WHITE,
    width: 2.5,
    opacity: 0.45,
  }),
];

export const drawChilliRing = () => [
  fillPath(createCircle(10), '#f0703c', { opacity: 0.6 }),
  drawStrand(createBlob({ rx: 12, ry: 10.5 }), { colour: '#d81e18', width: 5 }),
  drawRing(() => fillPath(createEllipse({ rx: 2.6, ry: 1.9 }), '#fde9a8'), {
    count: 3,
    radius: 4,
  }),
];

export const drawWholeChilli = () => [
  drawStrand('M-66 0Q-84 -2 -92 -16', { colour: '#4a8a2c', width: 6 }),
  drawDome('M-62 -14C-10 -22 40 6 88 -16C56 26 -14 18 -62 14Z', {
    colour: '#d81e18',
  }),
  drawDome('M-58 -15Q-52 0 -58 15Q-74 12 -73 0Q-74 -12 -58 -15Z', {
    colour: '#4a8a2c',
  }),
  strokePath('M-46 -8C-16 -10 10 -2 40 -1', {
    colour: WHITE,
    width: 3,
    opacity: 0.5,
  }),
];
