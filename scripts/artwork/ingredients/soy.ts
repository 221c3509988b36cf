import { applyBumpMap } from '../canvas/filters';
import { drawSoftSpot } from '../canvas/gradients';
import { createBlob, createEllipse, createRectangle } from '../canvas/paths';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { packPieces } from '../canvas/scatter';
import { drawSlab } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';

export const drawScrambledTofu = () =>
  drawSlab(
    createBlob({
      rx: getRandom(12, 22),
      ry: getRandom(11, 16),
      roughness: 0.3,
      vertexCount: 17,
    }),
    {
      colour: pickRandom(['#f8d455', '#fbe07c', '#f3c53e']),
      sideColour: '#d9a026',
      height: 4,
      markings: drawSoftSpot({
        x: getJitter(12),
        y: getJitter(8),
        rx: 12,
        colour: pickRandom(['#d48a22', '#fff3bc']),
        opacity: 0.7,
      }),
    },
  );

export function drawTempehCube() {
  const path = createRectangle({
    width: 58,
    height: 52,
    rounding: 0.14,
    jitter: 3,
  });
  const drawSoybean = () =>
    fillPath(
      createEllipse({ rx: 6.5, ry: 4 }),
      pickRandom(['#f5d08a', '#eebd68', '#a85a1c']),
      { opacity: 0.85 },
    );
  return applyBumpMap({ bumpSize: 14, depth: 2, gloss: 0.7 }, [
    drawSlab(path, {
      colour: '#d68f38',
      sideColour: '#96501a',
      height: 10,
      markings: [
        packPieces(drawSoybean, { rx: 34, spacing: 11 }),
        strokePath(path, { colour: '#a85a1c', width: 7, opacity: 0.5 }),
      ],
    }),
  ]);
}
