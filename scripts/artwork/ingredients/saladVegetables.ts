import { createRadialGradient } from '../canvas/gradients';
import { drawRing } from '../canvas/layout';
import { WHITE } from '../canvas/lighting';
import { createBlob, createCircle } from '../canvas/paths';
import { getJitter, pickRandom } from '../canvas/random';
import { drawSlab, drawStrand } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';

export function drawCucumberSlice() {
  const drawSeed = () => fillPath('M0 0Q7 -4 11 0Q7 4 0 0Z', '#f8fce8');
  return drawSlab(createCircle(36), {
    colour: '#2f7430',
    sideColour: '#245a26',
    height: 3,
    markings: [
      fillPath(
        createCircle(33),
        createRadialGradient([
          '#d9edb0',
          '#bfe08e',
          '#e9f6cc',
          '#e2f2bc',
          '#b4da7c',
        ]),
      ),
      drawRing(drawSeed, { count: 9, radius: 7 }),
    ],
  });
}

export function drawRadishSlice() {
  const drawRay = () => strokePath('M4 0H17', { colour: '#f2cfd8', width: 1 });
  return drawSlab(createBlob({ rx: 28, roughness: 0.03 }), {
    colour: '#dc2a58',
    sideColour: '#a81a42',
    height: 2,
    markings: [
      fillPath(
        createCircle(23),
        createRadialGradient(['#f8eeee', WHITE, WHITE, '#fbdce4']),
      ),
      drawRing(drawRay, { count: 12 }),
    ],
  });
}

export const drawCabbageShred = () => {
  const path = `M-36 0q18 ${getJitter(16)} 36 0t36 ${getJitter(10)}`;
  return [
    drawStrand(path, {
      colour: pickRandom(['#6f2478', '#8a3290', '#5a1c68']),
      width: 7.5,
    }),
    strokePath(path, { colour: '#ecd4f0', width: 1.4, opacity: 0.7 }),
  ];
};
