import { createLinearGradient } from '../canvas/gradients';
import { drawCopies } from '../canvas/layout';
import { createEllipse } from '../canvas/paths';
import { drawSlab } from '../canvas/solids';
import { fillPath, strokePath, type PathData } from '../canvas/svg';
import { drawCastShadow } from './shadows';

const BRASS_COLOURS = ['#f3dfa8', '#d0ab5e', '#a07c38'];
const HANDLE_SEGMENT = 'L11 170Q0 192 -11 170L-5 -66';
const FORK_PATH = `M-21 -190l5 0 2 62 5 0 1-64 5 0 1 64 4 0 1-64 5 0 1 64 5 0 2-62 5 0Q27 -120 20 -104Q6 -88 5 -66${HANDLE_SEGMENT}Q-6 -88 -20 -104Q-27 -120 -21 -190Z`;
const SPOON_PATH = `M0 -190C42 -188 46 -112 12 -90Q5 -84 5 -66${HANDLE_SEGMENT}Q-5 -84 -12 -90C-46 -112 -42 -188 0 -190Z`;
const KNIFE_PATH =
  'M9 -192L8 0L11 170Q0 192 -11 170L-5 4Q-20 -4 -21 -30C-23 -110 -16 -180 9 -192Z';

const drawUtensil = (path: PathData, colours = BRASS_COLOURS) => [
  drawCastShadow(path, { height: 5 }),
  drawSlab(path, {
    colour: createLinearGradient(colours, 'horizontal'),
    sideColour: '#80602a',
    height: 1.5,
  }),
];

export const drawFork = () => drawUtensil(FORK_PATH);

export const drawSpoon = () => [
  drawUtensil(SPOON_PATH),
  fillPath(
    createEllipse({ y: -140, rx: 26, ry: 42 }),
    createLinearGradient([...BRASS_COLOURS].reverse(), 'horizontal'),
  ),
];

export const drawKnife = () => [
  drawUtensil(KNIFE_PATH),
  strokePath('M-14 -24C-16 -100 -11 -158 3 -180', {
    colour: '#fff6d8',
    width: 2,
    opacity: 0.6,
  }),
];

const drawChopstick = () => [
  drawUtensil('M-3 -210h6L7 205Q0 212 -7 205Z', ['#ecca94', '#cfa263']),
  fillPath('M-6 100H6L7 205Q0 212 -7 205Z', '#8c2a22'),
  strokePath('M-5 116H5M-5 124H5', { colour: '#f7ecd2', width: 2 }),
];

export const drawChopsticks = () =>
  drawCopies(drawChopstick, [
    { x: -12, angle: 1.5 },
    { x: 14, y: 4, angle: -1.5 },
  ]);
