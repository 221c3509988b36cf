// Shading without filters, fast enough for thousands of pieces in one picture.
import { getPolarPoint } from './geometry';
import {
  createLinearGradient,
  createRadialGradient,
  drawSoftSpot,
} from './gradients';
import { getCurrentRotation } from './layout';
import {
  createGroup,
  fillPath,
  strokePath,
  type PathData,
  type Svg,
} from './svg';

export const SHADOW_COLOUR = '#33190a';
export const WHITE = '#ffffff';

/** The direction in which shadows fall: the light is at the top left. */
const SHADOW_ANGLE = 55;

const getShadowOffset = (distance: number) =>
  getPolarPoint(distance, SHADOW_ANGLE - getCurrentRotation());

/** A negative `distance` moves `children` towards the light. */
export const offsetFromLight = (distance: number, children: Svg) =>
  createGroup(`transform="translate(${getShadowOffset(distance)})"`, children);

/** Lights a large, unrotated, flat surface. */
export function drawFlatShading(path: PathData) {
  const colours = [
    '#ffffff48',
    '#ffffff20',
    '#ffffff00',
    '#00000000',
    '#0000000d',
    '#0000001a',
  ];
  return fillPath(path, createLinearGradient(colours, 'diagonal'));
}

export function drawConvexShading(path: PathData) {
  const [x, y] = getShadowOffset(-0.2);
  const colours = [
    '#fffbe84d',
    '#fffbe81a',
    '#fffbe800',
    '#4a20080f',
    '#4a200847',
  ];
  return fillPath(
    path,
    createRadialGradient(colours, { x: 0.5 + x, y: 0.5 + y, radius: 0.78 }),
  );
}

export const drawContactShadow = (path: PathData) =>
  offsetFromLight(2, [
    strokePath(path, { colour: SHADOW_COLOUR, width: 5, opacity: 0.05 }),
    strokePath(path, { colour: SHADOW_COLOUR, width: 2, opacity: 0.08 }),
    fillPath(path, SHADOW_COLOUR, { opacity: 0.2 }),
  ]);

/** The specular highlight on a round object of the given `radius`. */
export function drawHighlight({
  radius,
  opacity = 0.7,
}: {
  radius: number;
  opacity?: number;
}) {
  const size = { rx: radius * 0.42, ry: radius * 0.26 };
  return offsetFromLight(
    -radius * 0.45,
    drawSoftSpot({ ...size, colour: WHITE, opacity }),
  );
}
