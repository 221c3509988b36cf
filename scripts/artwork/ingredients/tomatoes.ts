import { applyRelief } from '../canvas/filters';
import { createRadialGradient } from '../canvas/gradients';
import { drawCopies, drawRing } from '../canvas/layout';
import { drawHighlight } from '../canvas/lighting';
import { createCircle, createEllipse } from '../canvas/paths';
import { pickRandom } from '../canvas/random';
import { drawDome, drawSlab } from '../canvas/solids';
import { fillPath } from '../canvas/svg';
import { drawDicedPiece } from './dicedPiece';

export function drawTomatoHalf() {
  const drawSeed = () =>
    fillPath(createEllipse({ rx: 2.6, ry: 1.5 }), '#fbd770');
  const drawSeedChamber = () => [
    fillPath('M5 0L13 -17Q24 -12 24 0Q24 12 13 17Z', '#c92c14'),
    drawCopies(drawSeed, [
      { x: 15, y: -8, angle: -35 },
      { x: 17 },
      { x: 15, y: 8, angle: 35 },
    ]),
  ];
  return [
    drawSlab(createCircle(30), {
      colour: createRadialGradient([
        '#fb9a78',
        '#f56a48',
        '#f2573a',
        '#e03020',
      ]),
      sideColour: '#b01c14',
      height: 5,
    }),
    drawRing(drawSeedChamber, { count: 3 }),
    drawHighlight({ radius: 30, opacity: 0.45 }),
  ];
}

export function drawWholeTomato() {
  const drawSepal = () => fillPath('M0 -3.5Q10 -5 19 2Q8 4 0 3.5Z', '#3f7f2a');
  return [
    applyRelief(
      { height: 4 },
      drawDome(createCircle(33), { colour: '#e5321f' }),
    ),
    drawHighlight({ radius: 36 }),
    drawRing(drawSepal, { count: 5 }),
    fillPath(createCircle(3.5), '#79ad48'),
  ];
}

export const drawDicedTomato = () =>
  drawDicedPiece({
    colour: pickRandom(['#ee4a30', '#f4633f']),
    sideColour: '#bb2617',
  });
