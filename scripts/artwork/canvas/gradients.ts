import type { Ellipse } from './geometry';
import { createEllipse } from './paths';
import { fillPath, registerDefinition } from './svg';

/** Spaces the colours evenly. Each is `#rrggbb` or `#rrggbbaa`. */
const createStops = (colours: string[]) =>
  colours
    .map(
      (colour, index) =>
        `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join('');

/** The centre and `radius` are fractions of the painted shape's bounding box. */
export function createRadialGradient(
  colours: string[],
  { x = 0.5, y = 0.5, radius = 0.5 } = {},
) {
  const attributes = `cx="${x.toFixed(2)}" cy="${y.toFixed(2)}" r="${radius}"`;
  return registerDefinition('radialGradient', attributes, createStops(colours));
}

const GRADIENT_VECTORS = {
  horizontal: 'x2="1" y2="0"',
  vertical: 'x2="0" y2="1"',
  diagonal: 'x2="1" y2="1"',
};

export const createLinearGradient = (
  colours: string[],
  direction: keyof typeof GRADIENT_VECTORS = 'vertical',
) =>
  registerDefinition(
    'linearGradient',
    GRADIENT_VECTORS[direction],
    createStops(colours),
  );

type SoftSpot = Ellipse & { colour: string; opacity?: number };

/** An ellipse that fades out at its edge. It renders faster than a blur. */
export function drawSoftSpot({ colour, opacity, ...ellipse }: SoftSpot) {
  const paint = createRadialGradient([colour, `${colour}a0`, `${colour}00`]);
  return fillPath(createEllipse(ellipse), paint, { opacity });
}
