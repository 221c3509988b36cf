import { createSpiral, createStrokeOutline } from '../canvas/curves';
import type { Ellipse } from '../canvas/geometry';
import { offsetFromLight } from '../canvas/lighting';
import { createBlob, createEllipse, createRectangle } from '../canvas/paths';
import { getRandom, pickRandom } from '../canvas/random';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { drawSlab } from '../canvas/solids';
import { fillPath } from '../canvas/svg';
import { drawChoppedHerb } from './seasonings';

/** Yogurt with the spiral ridge that a spoon leaves. */
export function drawYogurt({ radius }: { radius: number }) {
  const spiral = createSpiral({
    startRadius: radius * 0.08,
    endRadius: radius * 0.86,
    turnCount: 2.6,
  });
  const ridgePath = createStrokeOutline(
    spiral,
    progress => radius * 0.11 * Math.sin(progress * Math.PI),
  );
  return [
    fillPath(
      createBlob({ rx: radius * 1.08, roughness: 0.04, vertexCount: 16 }),
      '#fcf9f0',
    ),
    offsetFromLight(
      radius / 45,
      fillPath(ridgePath, '#e9e0cb', { opacity: 0.6 }),
    ),
    fillPath(ridgePath, '#fffefa'),
  ];
}

/** Tzatziki, raita or dill sauce, sized to fill a ramekin. */
export const drawHerbYogurt = () => [
  drawYogurt({ radius: 52 }),
  scatterPieces(drawChoppedHerb, { rx: 46, count: 46, scale: 0.65 }),
];

const FETA_COLOURS = { colour: '#fffdf5', sideColour: '#e4dac0' };

export const drawFetaCube = () =>
  drawSlab(
    createRectangle({ width: 30, height: 27, rounding: 0.16, jitter: 4.5 }),
    {
      ...FETA_COLOURS,
      height: 5,
      markings: scatterPieces(
        () => fillPath(createBlob({ rx: 2.2, ry: 1.2 }), '#e9e0c8'),
        { rx: 15, count: 8 },
      ),
    },
  );

export const drawFetaCrumb = () =>
  drawSlab(
    createBlob({ rx: getRandom(4, 9), roughness: 0.38, vertexCount: 13 }),
    { ...FETA_COLOURS, height: 2 },
  );

function drawCheeseCurd() {
  const path = createBlob({ rx: 8, ry: 6.5, roughness: 0.2, vertexCount: 7 });
  return [
    offsetFromLight(2, fillPath(path, '#d9cba8', { opacity: 0.75 })),
    fillPath(path, pickRandom(['#fffef9', '#fbf7ea'])),
  ];
}

export const drawCottageCheese = (area: Ellipse) => [
  fillPath(createEllipse(area), '#f8f3e4'),
  packPieces(drawCheeseCurd, { ...area, spacing: 6, scale: 0.6 }),
];

export const drawGratedParmesan = () =>
  fillPath(
    createRectangle({ width: getRandom(2, 5), rounding: 0, jitter: 1.2 }),
    pickRandom(['#fff7da', '#f8e9b8']),
  );
