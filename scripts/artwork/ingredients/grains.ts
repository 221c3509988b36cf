import { applyRelief } from '../canvas/filters';
import type { Ellipse } from '../canvas/geometry';
import { drawHighlight, offsetFromLight, WHITE } from '../canvas/lighting';
import { createBlob, createCircle, createEllipse } from '../canvas/paths';
import { pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawDome } from '../canvas/solids';
import {
  fillPath,
  strokePath,
  type Drawer,
  type PathData,
} from '../canvas/svg';

/** Shaded more lightly than a dome, so that a heap of grains stays bright. */
const drawGrain = (path: PathData, colours: string[]) => [
  offsetFromLight(1.4, fillPath(path, '#7a5a2c', { opacity: 0.3 })),
  fillPath(path, pickRandom(colours)),
];

const RICE_PATH = createEllipse({ rx: 10, ry: 3.2 });

type GrainHeap = Ellipse & {
  baseColour: string;
  /** In square pixels. A smaller value gives a denser heap. */
  areaPerGrain: number;
};

function drawGrainHeap(
  drawSingleGrain: Drawer,
  { baseColour, areaPerGrain, ...area }: GrainHeap,
) {
  const { rx, ry = rx } = area;
  const count = Math.round((Math.PI * rx * ry) / areaPerGrain);
  return applyRelief({ height: 7 }, [
    fillPath(createEllipse(area), baseColour),
    scatterPieces(drawSingleGrain, { ...area, rx: rx + 3, ry: ry + 3, count }),
  ]);
}

export const drawWhiteRice = (area: Ellipse) =>
  drawGrainHeap(() => drawGrain(RICE_PATH, [WHITE, '#fffdf6', '#f8f3e6']), {
    ...area,
    baseColour: '#ebe3d0',
    areaPerGrain: 46,
  });

export const drawFriedRiceGrain = () =>
  drawGrain(RICE_PATH, ['#f6deaa', '#edc988', '#fbebc4', '#e2b670']);

export const drawFriedRice = (area: Ellipse) =>
  drawGrainHeap(drawFriedRiceGrain, {
    ...area,
    baseColour: '#d5a862',
    areaPerGrain: 46,
  });

export const drawQuinoa = (area: Ellipse) =>
  drawGrainHeap(
    () =>
      drawGrain(createCircle(3.6), [
        '#f7e8c0',
        '#efd9a2',
        '#fdf4da',
        '#f3e0b0',
        '#d9b478',
      ]),
    { ...area, baseColour: '#dcc18a', areaPerGrain: 22 },
  );

const drawOatFlake = (colours: string[]) => [
  drawGrain(createBlob({ rx: 11, ry: 7.5, roughness: 0.14 }), colours),
  strokePath('M-7 0H7', { colour: '#a87434', width: 1.2, opacity: 0.4 }),
];

export const drawOat = () => drawOatFlake(['#f3e4c4', '#ead6ae', '#f8edd6']);
export const drawToastedOat = () =>
  drawOatFlake(['#dca558', '#ebc380', '#c88a3e']);

export const drawSweetcornKernel = () => [
  drawDome('M-8 -5Q8 -13 10 0Q8 13 -8 5Z', {
    colour: pickRandom(['#fbcf30', '#fddb52']),
  }),
  drawHighlight({ radius: 8 }),
];
