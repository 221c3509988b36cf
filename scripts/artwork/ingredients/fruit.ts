import { applyRelief } from '../canvas/filters';
import { createRadialGradient, drawSoftSpot } from '../canvas/gradients';
import { drawAt, drawRing } from '../canvas/layout';
import { drawHighlight } from '../canvas/lighting';
import { createBlob, createEllipse } from '../canvas/paths';
import { getRandom } from '../canvas/random';
import { drawDome, drawSlab } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';

export function drawBananaSlice() {
  const path = createBlob({ rx: 42, roughness: 0.035 });
  const drawSeed = () => [
    drawSoftSpot({ x: 13, rx: 17, ry: 6, colour: '#dfbd68', opacity: 0.7 }),
    fillPath(
      createEllipse({ x: getRandom(7, 10), rx: 2.4, ry: 1.4 }),
      '#6d4a26',
    ),
  ];
  return [
    drawSlab(path, {
      colour: createRadialGradient(['#f6e19a', '#fdf3c6', '#fbebae']),
      sideColour: '#e2c36c',
      height: 6,
    }),
    strokePath(path, { colour: '#f1d67e', width: 2.5 }),
    drawRing(drawSeed, { count: 6 }),
  ];
}

const AVOCADO_SLICE_EDGE = 'M-78 16C-58 -42 52 -46 78 16';

export const drawAvocadoSlice = () =>
  drawSlab(`${AVOCADO_SLICE_EDGE}C40 0 -36 0 -78 16Z`, {
    colour: '#e6eb92',
    sideColour: '#9cb548',
    height: 4,
    markings: [
      strokePath(AVOCADO_SLICE_EDGE, {
        colour: '#bcd95e',
        width: 40,
        opacity: 0.45,
      }),
      strokePath(AVOCADO_SLICE_EDGE, {
        colour: '#9ccb48',
        width: 26,
        opacity: 0.6,
      }),
      strokePath(AVOCADO_SLICE_EDGE, { colour: '#72b036', width: 13 }),
      strokePath(AVOCADO_SLICE_EDGE, { colour: '#3d7a24', width: 5 }),
    ],
  });

const AVOCADO_PATH =
  'M0 -82C30 -82 34 -44 48 -16C72 34 44 76 0 76C-44 76 -72 34 -48 -16C-34 -44 -30 -82 0 -82Z';

export const drawAvocadoHalf = () =>
  applyRelief({ height: 5 }, [
    fillPath(
      AVOCADO_PATH,
      createRadialGradient(['#f3f0a0', '#eeee98', '#d8e57a', '#8fc044'], {
        y: 0.56,
        radius: 0.58,
      }),
    ),
    strokePath(AVOCADO_PATH, { colour: '#2f4d1e', width: 5 }),
    drawAt({ y: 20 }, () => [
      drawDome(createEllipse({ rx: 27, ry: 30 }), { colour: '#8d4f26' }),
      drawHighlight({ radius: 27, opacity: 0.5 }),
    ]),
  ]);
