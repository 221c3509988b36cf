import {
  getPolarPoint,
  interpolatePoint,
  mapToEllipse,
  type Ellipse,
  type Point,
} from './geometry';
import { getJitter, getRandom } from './random';
import type { PathData } from './svg';

/** `rounding` is the fraction of each side that a corner takes, up to 0.5. */
export function createRoundedPolygon(
  vertices: Point[],
  rounding = 0.5,
): PathData {
  const corners = vertices.map((vertex, index) => {
    const previous = vertices[(index + vertices.length - 1) % vertices.length];
    const next = vertices[(index + 1) % vertices.length];
    const start = interpolatePoint(vertex, previous, rounding);
    const end = interpolatePoint(vertex, next, rounding);
    return `${start}Q${vertex} ${end}`;
  });
  return `M${corners.join('L')}Z`;
}

export const createEllipse = ({
  x = 0,
  y = 0,
  rx,
  ry = rx,
}: Ellipse): PathData =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const createCircle = (radius: number) => createEllipse({ rx: radius });

type Arc = { radius: number; startAngle: number; sweep: number };

export function createArc({ radius, startAngle, sweep }: Arc): PathData {
  const start = getPolarPoint(radius, startAngle);
  const end = getPolarPoint(radius, startAngle + sweep);
  const largeArcFlag = sweep > 180 ? 1 : 0;
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

type BlobShape = Ellipse & { roughness?: number; vertexCount?: number };

/** An ellipse whose radius varies at each vertex by the fraction `roughness`. */
export function createBlob({
  roughness = 0.08,
  vertexCount = 10,
  ...ellipse
}: BlobShape) {
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getPolarPoint(1 + getJitter(roughness), (index / vertexCount) * 360),
  );
  return createRoundedPolygon(
    vertices.map(vertex => mapToEllipse(vertex, ellipse)),
  );
}

type Rectangle = {
  width: number;
  height?: number;
  rounding?: number;
  jitter?: number;
};

/** A centred rectangle whose corners are each displaced by up to `jitter`. */
export function createRectangle({
  width,
  height = width,
  rounding = 0.2,
  jitter = 0,
}: Rectangle) {
  const corners = [45, 135, 225, 315].map((angle): Point => {
    const [x, y] = getPolarPoint(Math.SQRT1_2, angle);
    return [x * width + getJitter(jitter), y * height + getJitter(jitter)];
  });
  return createRoundedPolygon(corners, rounding);
}

const LOBED_VERTEX_COUNT = 120;

type LobedShape = Ellipse & { lobeCount: number; lobeDepth: number };

/** An ellipse with a wavy edge. `lobeDepth` is a fraction of its radius. */
export function createLobedShape({
  lobeCount,
  lobeDepth,
  ...ellipse
}: LobedShape) {
  const phase = getRandom(0, 2 * Math.PI);
  const vertices = Array.from({ length: LOBED_VERTEX_COUNT }, (_, index) => {
    const progress = index / LOBED_VERTEX_COUNT;
    const radians = progress * 2 * Math.PI;
    // Modulating the wave's phase and amplitude makes the lobes unequal.
    const modulation = Math.sin(3 * radians + phase);
    const wave =
      Math.sin(lobeCount * radians + modulation) * (0.75 + 0.25 * modulation);
    return mapToEllipse(
      getPolarPoint(1 + lobeDepth * wave, progress * 360),
      ellipse,
    );
  });
  return createRoundedPolygon(vertices);
}
