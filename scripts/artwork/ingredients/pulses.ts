import { createRadialGradient, drawSoftSpot } from '../canvas/gradients';
import { drawAt } from '../canvas/layout';
import { drawHighlight, offsetFromLight } from '../canvas/lighting';
import { createCircle, createEllipse } from '../canvas/paths';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawDome } from '../canvas/solids';
import { fillPath, strokePath, type Svg } from '../canvas/svg';
import { drawPaprika } from './seasonings';

const BEAN_PATH =
  'M-18 -1C-18 -14 -7 -7.5 0 -7.5C7 -7.5 18 -14 18 -1C18 14 -18 14 -18 -1Z';

const drawBean = (colours: string[], markings?: Svg) => [
  drawDome(BEAN_PATH, { colour: pickRandom(colours), markings }),
  drawHighlight({ radius: 12, opacity: 0.6 }),
];

export const drawKidneyBean = () => drawBean(['#7c1a1a', '#922420']);
export const drawBlackBean = () =>
  drawAt({ scale: 0.78 }, () => drawBean(['#261b22', '#38262c']));
export const drawWhiteBean = () => drawBean(['#fbf2dc', '#f5e8ca']);
export const drawEdamameBean = () =>
  drawBean(['#86c440', '#9ad050', '#76b838']);

export function drawPintoBean() {
  const drawFleck = () =>
    fillPath(createEllipse({ rx: 3.5, ry: 1.2 }), '#96492a');
  return drawBean(
    ['#d59a6c', '#c98858'],
    scatterPieces(drawFleck, { rx: 16, ry: 8, count: 9 }),
  );
}

export const drawPea = () => [
  drawDome(createCircle(10), { colour: pickRandom(['#62b230', '#78c23c']) }),
  drawHighlight({ radius: 10 }),
];

const CHICKPEA_PATH =
  'M18 -3Q15 2 14 6C9 19 -15 18 -15 0C-15 -15 4 -19 12 -9Q14 -6 18 -3Z';

const drawChickpeaBody = (colours: string[]) => [
  drawDome(CHICKPEA_PATH, {
    colour: createRadialGradient(colours, { radius: 0.6 }),
  }),
  strokePath('M14 -3Q2 -3 -7 4', {
    colour: '#8a4c16',
    width: 1.4,
    opacity: 0.4,
  }),
  drawHighlight({ radius: 14, opacity: 0.4 }),
];

export const drawChickpea = () => drawChickpeaBody(['#f6d58c', '#e5b060']);

export const drawRoastedChickpea = () => [
  drawChickpeaBody([
    pickRandom(['#fbd882', '#f6c662']),
    pickRandom(['#f0b64e', '#e6a03a']),
    '#c06c1e',
  ]),
  drawSoftSpot({
    x: getJitter(6),
    y: getJitter(6),
    rx: 8,
    colour: '#8c3810',
    opacity: getRandom(0.1, 0.6),
  }),
  scatterPieces(drawPaprika, { rx: 12, count: 9, scale: 0.55 }),
];

export const drawGreenLentil = () =>
  drawDome(createEllipse({ rx: 8, ry: 7 }), {
    colour: pickRandom(['#a08446', '#b39352', '#86783c', '#c4a462', '#94703a']),
  });

export const drawRedLentil = () =>
  drawDome(createCircle(5.5), {
    colour: pickRandom(['#f08040', '#f59552', '#e66c30']),
  });

export function drawCookedRedLentil() {
  const path = createEllipse({ rx: 7, ry: 5.5 });
  return [
    offsetFromLight(1.6, fillPath(path, '#b5600e', { opacity: 0.4 })),
    fillPath(path, pickRandom(['#f9c552', '#f5b23a', '#fbd370']), {
      opacity: 0.9,
    }),
  ];
}
