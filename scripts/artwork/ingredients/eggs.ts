import { applyBumpMap, applyMottling, applyRelief } from '../canvas/filters';
import {
  createLinearGradient,
  createRadialGradient,
  drawSoftSpot,
} from '../canvas/gradients';
import { drawAt, drawRing } from '../canvas/layout';
import { drawHighlight, offsetFromLight } from '../canvas/lighting';
import { createBlob, createCircle } from '../canvas/paths';
import { getJitter, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawDome, drawSlab } from '../canvas/solids';
import { fillPath, strokePath, type PathData } from '../canvas/svg';
import { drawSnippedChive } from './herbs';
import { drawPaprika } from './seasonings';

export const drawScrambledEgg = () =>
  drawSlab(createBlob({ rx: 22, ry: 16, roughness: 0.32, vertexCount: 12 }), {
    colour: pickRandom(['#fdd84a', '#fee272', '#fbcf3c']),
    sideColour: '#e8ac24',
    height: 3,
    markings: [
      drawSoftSpot({
        x: getJitter(8),
        y: getJitter(6),
        rx: 15,
        ry: 9,
        colour: '#fff6c4',
      }),
      strokePath(`M-12 ${getJitter(7)}q6 -6 12 0t11 -1`, {
        colour: '#e8ac24',
        width: 1.8,
        opacity: 0.55,
      }),
    ],
  });

/** One side of a folded omelette. */
export const drawOmeletteLayer = (path: PathData) =>
  applyRelief({ height: 7 }, [
    applyBumpMap({ bumpSize: 34, depth: 3.5, gloss: 0.3 }, [
      applyMottling({ colour: '#df9426', patchSize: 34 }, [
        fillPath(
          path,
          createRadialGradient(['#fbd24c', '#fdda58', '#fee684'], {
            radius: 0.65,
          }),
        ),
      ]),
    ]),
  ]);

const EGG_PATH =
  'M-72 0C-72 -30 -32 -53 10 -53C46 -53 68 -28 68 0C68 28 46 53 10 53C-32 53 -72 30 -72 0Z';

export const drawWholeEgg = () =>
  applyRelief({ height: 7 }, [
    drawDome(EGG_PATH, { colour: '#e9b98a' }),
    drawHighlight({ radius: 56, opacity: 0.35 }),
  ]);

function drawPipedYolk() {
  const ridgePath = 'M-2 -4C12 -24 36 -18 39 8C28 -2 14 -2 0 6Z';
  const drawRidge = () => [
    offsetFromLight(2, fillPath(ridgePath, '#c98a12', { opacity: 0.55 })),
    fillPath(
      ridgePath,
      createLinearGradient(['#ffe98a', '#fbd044', '#f0b628']),
    ),
  ];
  return [
    drawDome(createCircle(36), { colour: '#f2bc2e' }),
    drawRing(drawRidge, { count: 10 }),
    drawRing(drawRidge, { count: 7, startAngle: 20, scale: 0.58 }),
  ];
}

export const drawDevilledEgg = () => [
  applyRelief({ height: 5 }, [
    drawSlab(EGG_PATH, { colour: '#fffefa', sideColour: '#efe9da', height: 6 }),
  ]),
  drawAt({ x: 10 }, () => [
    drawPipedYolk(),
    scatterPieces(drawPaprika, { rx: 42, ry: 34, count: 45, scale: 0.65 }),
    scatterPieces(drawPaprika, { rx: 18, count: 45, scale: 0.7 }),
    scatterPieces(drawSnippedChive, { rx: 30, count: 6 }),
  ]),
];
