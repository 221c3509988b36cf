import { drawAt, drawRing } from '../canvas/layout';
import { createBlob, createEllipse } from '../canvas/paths';
import { pickRandom } from '../canvas/random';
import { drawDome, drawStrand } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';

export const drawAlmond = () =>
  drawDome('M-22 0C-22 -18 8 -16 25 0C8 16 -22 18 -22 0Z', {
    colour: '#bd7638',
    markings: strokePath('M-18 -5Q0 -10 20 -1M-19 0H20M-18 5Q0 10 20 1', {
      colour: '#84481c',
      width: 1.1,
      opacity: 0.6,
    }),
  });

export const drawPeanut = () => [
  drawDome(createBlob({ rx: 13, ry: 8.5 }), {
    colour: pickRandom(['#ebc283', '#e0ad66', '#f0d09a']),
  }),
  strokePath('M-9 0H10', { colour: '#ad7434', width: 1.2, opacity: 0.7 }),
];

export function drawWalnutHalf() {
  const drawLobe = () => [
    drawDome(
      'M-26 -2C-32 -12 -22 -20 -15 -18C-12 -26 -2 -25 1 -21C8 -26 18 -22 18 -16C28 -16 31 -6 26 -2Z',
      { colour: '#cf9650' },
    ),
    strokePath(
      'M-15 -17q5 4 1 9M1 -20q-4 6 1 11M17 -15q-6 1 -5 7M-22 -7q5 -3 7 1',
      { colour: '#7f4a1c', width: 2 },
    ),
  ];
  return [
    fillPath(createEllipse({ rx: 24, ry: 12 }), '#74421a'),
    drawRing(drawLobe, { count: 2 }),
    drawStrand('M-16 0H16', { colour: '#c48846', width: 3.5 }),
  ];
}

const SEED_PATH = 'M-11 0C-11 -9 5 -8 13 0C5 8 -11 9 -11 0Z';

export const drawPumpkinSeed = () => [
  drawDome(SEED_PATH, {
    colour: pickRandom(['#788c3a', '#8e9e46', '#687e34']),
  }),
  strokePath(SEED_PATH, { colour: '#b9c47a', width: 0.9, opacity: 0.7 }),
];

export const drawSesameSeed = () =>
  drawAt({ scale: 0.32 }, () =>
    drawDome(SEED_PATH, { colour: pickRandom(['#fff4d8', '#f3ddab']) }),
  );

export const drawChiaSeed = () =>
  fillPath(
    createEllipse({ rx: 2.3, ry: 1.6 }),
    pickRandom(['#3a332e', '#5c534a', '#7d7368']),
  );
