export type Point = [x: number, y: number];

/** `x` and `y` default to 0, and `ry` defaults to `rx`. */
export type Ellipse = { x?: number; y?: number; rx: number; ry?: number };

/** Every angle in the artwork is in degrees, clockwise from the x axis. */
export function getPolarPoint(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [Math.cos(radians) * radius, Math.sin(radians) * radius];
}

/** Maps a point from the unit circle's coordinates to the ellipse's. */
export const mapToEllipse = (
  [unitX, unitY]: Point,
  { x = 0, y = 0, rx, ry = rx }: Ellipse,
): Point => [x + unitX * rx, y + unitY * ry];

export const interpolateNumber = (from: number, to: number, fraction: number) =>
  from + (to - from) * fraction;

export const interpolatePoint = (
  from: Point,
  to: Point,
  fraction: number,
): Point => [
  interpolateNumber(from[0], to[0], fraction),
  interpolateNumber(from[1], to[1], fraction),
];

export const getDistance = (from: Point, to: Point) =>
  Math.hypot(to[0] - from[0], to[1] - from[1]);
