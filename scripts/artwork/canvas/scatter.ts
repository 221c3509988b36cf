import {
  getDistance,
  getPolarPoint,
  mapToEllipse,
  type Ellipse,
  type Point,
} from './geometry';
import { drawAt, repeatDrawing } from './layout';
import { getRandom } from './random';
import type { Drawer, Svg } from './svg';

type ScatterArea = Ellipse & { scale?: number };

const getRandomPoint = (area: Ellipse) =>
  mapToEllipse(
    getPolarPoint(Math.sqrt(getRandom(0, 1)), getRandom(0, 360)),
    area,
  );

function drawRandomlyRotated(draw: Drawer, [x, y]: Point, scale = 1) {
  const angle = getRandom(0, 360);
  return drawAt({ x, y, angle, scale: scale * getRandom(0.9, 1.1) }, draw);
}

/** Draws `count` pieces at uniformly random points, which may overlap. */
export const scatterPieces = (
  draw: Drawer,
  { count, scale, ...area }: ScatterArea & { count: number },
) =>
  repeatDrawing(count, () =>
    drawRandomlyRotated(draw, getRandomPoint(area), scale),
  );

/** Fills the area with pieces whose centres are at least `spacing` apart. */
export function packPieces(
  draw: Drawer,
  { spacing, scale, ...area }: ScatterArea & { spacing: number },
): Svg {
  const { rx, ry = rx } = area;
  const attemptCount = 400 + (60 * rx * ry) / spacing ** 2;
  const points: Point[] = [];
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const candidate = getRandomPoint(area);
    if (points.every(point => getDistance(point, candidate) >= spacing))
      points.push(candidate);
  }
  return points.map(point => drawRandomlyRotated(draw, point, scale));
}

/** Returns a drawer that calls `drawers` in round-robin order. */
export function cycleDrawers(...drawers: Drawer[]): Drawer {
  let callCount = 0;
  return () => drawers[callCount++ % drawers.length]();
}

/** Returns a drawer that turns each piece at random and displaces it slightly. */
export const randomisePose =
  (draw: Drawer): Drawer =>
  () =>
    scatterPieces(draw, { rx: 12, count: 1 });
