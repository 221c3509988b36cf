import { createRadialGradient, drawSoftSpot } from '../canvas/gradients';
import { drawAt, drawRing } from '../canvas/layout';
import { drawHighlight } from '../canvas/lighting';
import { createCircle } from '../canvas/paths';
import { getJitter, pickRandom } from '../canvas/random';
import { drawDome, drawSlab } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';

const drawCalyxPoint = () => fillPath('M0 -2.4L6 0L0 2.4Z', '#1b1f45');

export const drawBlueberry = () => [
  drawDome(createCircle(18), {
    colour: createRadialGradient([
      pickRandom(['#5f72b4', '#5363a6']),
      '#45539a',
      '#2b3168',
    ]),
  }),
  drawAt({ x: getJitter(5), y: getJitter(5) }, () => [
    fillPath(createCircle(7), '#8494cc', { opacity: 0.5 }),
    drawRing(drawCalyxPoint, { count: 5 }),
  ]),
  drawHighlight({ radius: 20, opacity: 0.35 }),
];

const drawDrupelet = () => [
  drawDome(createCircle(6), {
    colour: pickRandom(['#dc2650', '#e8385f', '#cf1f48']),
  }),
  drawHighlight({ radius: 6, opacity: 0.9 }),
];

export const drawRaspberry = () => [
  drawDome(createCircle(23), { colour: '#98122f' }),
  drawRing(drawDrupelet, { count: 12, radius: 20 }),
  drawRing(drawDrupelet, { count: 8, radius: 12 }),
  drawRing(drawDrupelet, { count: 3, radius: 4.5 }),
];

const STRAWBERRY_PATH =
  'M0 -36C22 -48 42 -30 37 -6C33 18 14 44 0 46C-14 44 -33 18 -37 -6C-42 -30 -22 -48 0 -36Z';

export function drawStrawberryHalf() {
  const drawFibre = () =>
    strokePath('M10 0H30', { colour: '#ffe3d8', width: 1.6, opacity: 0.6 });
  return [
    drawSlab(STRAWBERRY_PATH, {
      colour: createRadialGradient(['#ffd3c4', '#fa7d6c', '#e8353a']),
      sideColour: '#b3162a',
      height: 5,
      markings: [
        drawRing(drawFibre, { count: 15 }),
        drawSoftSpot({ rx: 9, ry: 32, colour: '#fff4ec' }),
      ],
    }),
    strokePath(STRAWBERRY_PATH, { colour: '#d9202f', width: 3 }),
  ];
}
