import {
  getDistance,
  getPolarPoint,
  interpolateNumber,
  type Point,
} from './geometry';
import { createRoundedPolygon } from './paths';

/** A parametric curve, defined for `progress` from 0 to 1. */
export type Curve = (progress: number) => Point;

type Spiral = { startRadius: number; endRadius: number; turnCount: number };

export const createSpiral =
  ({ startRadius, endRadius, turnCount }: Spiral): Curve =>
  progress =>
    getPolarPoint(
      interpolateNumber(startRadius, endRadius, progress),
      progress * turnCount * 360,
    );

const SAMPLE_COUNT = 160;
const TANGENT_STEP = 0.002;

/** Returns the outline of a variable-width stroke along `curve`. */
export function createStrokeOutline(
  curve: Curve,
  getWidth: (progress: number) => number,
) {
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  for (let index = 0; index <= SAMPLE_COUNT; index++) {
    const progress = index / SAMPLE_COUNT;
    const [x, y] = curve(progress);
    const [nextX, nextY] = curve(progress + TANGENT_STEP);
    const scale = getWidth(progress) / 2 / getDistance([x, y], [nextX, nextY]);
    const normalX = (y - nextY) * scale;
    const normalY = (nextX - x) * scale;
    leftEdge.push([x + normalX, y + normalY]);
    rightEdge.unshift([x - normalX, y - normalY]);
  }
  return createRoundedPolygon([...leftEdge, ...rightEdge]);
}
