import { getPolarPoint, interpolateNumber } from './geometry';
import { createGroup, type Drawer, type Svg } from './svg';

type Transform = { x?: number; y?: number; angle?: number; scale?: number };

const IDENTITY = { x: 0, y: 0, angle: 0, scale: 1 };

let currentRotation = 0;

/** The sum of the enclosing `drawAt` angles, which lighting must cancel. */
export const getCurrentRotation = () => currentRotation;

export function drawAt(transform: Transform, draw: Drawer) {
  const { x, y, angle, scale } = { ...IDENTITY, ...transform };
  const parentRotation = currentRotation;
  currentRotation += angle;
  const children = draw();
  currentRotation = parentRotation;
  return createGroup(
    `transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})"`,
    children,
  );
}

export const drawCopies = (draw: Drawer, transforms: Transform[]): Svg =>
  transforms.map(transform => drawAt(transform, draw));

export const repeatDrawing = (
  count: number,
  draw: (index: number) => Svg,
): Svg => Array.from({ length: count }, (_, index) => draw(index));

type Row = { count: number; from: Transform; to: Transform };

/** Interpolates position, angle and scale between `from` and `to`. */
export function drawRow(draw: Drawer, { count, from, to }: Row) {
  const start = { ...IDENTITY, ...from };
  const end = { ...start, ...to };
  return repeatDrawing(count, index => {
    const getValue = (key: keyof Transform) =>
      interpolateNumber(start[key], end[key], index / (count - 1));
    return drawAt(
      {
        x: getValue('x'),
        y: getValue('y'),
        angle: getValue('angle'),
        scale: getValue('scale'),
      },
      draw,
    );
  });
}

type Ring = {
  count: number;
  radius?: number;
  startAngle?: number;
  scale?: number;
};

/** Spaces copies around the origin, each with its x axis pointing outwards. */
export const drawRing = (
  draw: Drawer,
  { count, radius = 0, startAngle = 0, scale = 1 }: Ring,
) =>
  repeatDrawing(count, index => {
    const angle = startAngle + (index / count) * 360;
    const [x, y] = getPolarPoint(radius, angle);
    return drawAt({ x, y, angle, scale }, draw);
  });
