import { repeatDrawing } from '../canvas/layout';
import { drawFlatShading, SHADOW_COLOUR } from '../canvas/lighting';
import { createRectangle } from '../canvas/paths';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { drawSlab } from '../canvas/solids';
import { strokePath } from '../canvas/svg';
import { drawCastShadow } from './shadows';

const GRAIN_COLOURS = ['#5c3410', '#5c3410', '#ffe6b8'];

const drawGrainLine = (index: number) =>
  strokePath(
    `M-340 ${index * 5 - 285}c200 ${getJitter(14)} 440 ${getJitter(14)} 680 ${getJitter(5)}`,
    {
      colour: pickRandom(GRAIN_COLOURS),
      width: getRandom(0.8, 3),
      opacity: getRandom(0.04, 0.16),
    },
  );

export function drawBoard(colour: string) {
  const path = createRectangle({ width: 670, height: 560, rounding: 0.08 });
  const groovePath = createRectangle({
    width: 630,
    height: 520,
    rounding: 0.065,
  });
  return [
    drawCastShadow(path, { height: 16 }),
    drawSlab(path, {
      colour,
      sideColour: '#57351a',
      height: 6,
      markings: repeatDrawing(114, drawGrainLine),
    }),
    strokePath(groovePath, { colour: SHADOW_COLOUR, width: 6, opacity: 0.14 }),
    drawFlatShading(path),
  ];
}
