import { applyMottling } from '../canvas/filters';
import { createRadialGradient } from '../canvas/gradients';
import { drawHighlight } from '../canvas/lighting';
import { createBlob, createEllipse, createRectangle } from '../canvas/paths';
import { getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawSlab } from '../canvas/solids';
import { strokePath } from '../canvas/svg';
import { drawDicedPiece } from './dicedPiece';
import { drawBlackPepper, drawChoppedHerb } from './seasonings';

const CARROT_COLOURS = { colour: '#f8902a', sideColour: '#d06212' };

export const drawDicedCarrot = () => drawDicedPiece(CARROT_COLOURS);

export const drawCarrotMatchstick = () =>
  drawSlab(
    createRectangle({
      width: getRandom(54, 76),
      height: 6,
      rounding: 0.05,
      jitter: 1,
    }),
    { ...CARROT_COLOURS, height: 2 },
  );

export function drawRoastPotato() {
  const path = createBlob({ rx: 43, ry: 35, roughness: 0.06 });
  return [
    applyMottling({ colour: '#c4741c', patchSize: 17 }, [
      drawSlab(path, {
        colour: createRadialGradient(['#fdeaa4', '#fadd88', '#e8ac44']),
        sideColour: '#a2621f',
        height: 7,
      }),
    ]),
    strokePath(path, { colour: '#b9722a', width: 3 }),
    scatterPieces(drawBlackPepper, { rx: 28, count: 6, scale: 0.8 }),
    scatterPieces(drawChoppedHerb, { rx: 26, count: 4, scale: 0.7 }),
  ];
}

export const drawBeetrootWedge = () => [
  drawSlab('M-42 -12L-2 -20L42 -12C36 36 -36 36 -42 -12Z', {
    colour: pickRandom(['#951548', '#a61c52']),
    sideColour: '#580a2c',
    height: 7,
    markings: [12, 23, 34].map(rx =>
      strokePath(createEllipse({ y: -20, rx }), {
        colour: '#d8508a',
        width: 3,
        opacity: 0.45,
      }),
    ),
  }),
  drawHighlight({ radius: 24, opacity: 0.35 }),
];
