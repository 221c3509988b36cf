import {
  drawContactShadow,
  drawConvexShading,
  offsetFromLight,
  SHADOW_COLOUR,
  WHITE,
} from './lighting';
import {
  clipToPath,
  fillPath,
  strokePath,
  type PathData,
  type Svg,
} from './svg';

type Solid = {
  colour: string;
  /** Surface detail, clipped to the solid's path. */
  markings?: Svg;
};

const drawSurface = (path: PathData, { colour, markings }: Solid) => [
  fillPath(path, colour),
  markings ? clipToPath(path, markings) : [],
];

/** A convex piece, such as a bean or a berry. */
export const drawDome = (path: PathData, solid: Solid): Svg => [
  drawContactShadow(path),
  drawSurface(path, solid),
  drawConvexShading(path),
];

type Slab = Solid & { sideColour: string; height: number };

/** A flat-topped piece with a visible side, such as a slice or a cube. */
export const drawSlab = (
  path: PathData,
  { sideColour, height, ...top }: Slab,
): Svg => [
  offsetFromLight(height, [
    drawContactShadow(path),
    fillPath(path, sideColour),
  ]),
  offsetFromLight(height / 2, fillPath(path, sideColour)),
  drawSurface(path, top),
];

/** A cylindrical piece along an open path, such as a noodle or a stalk. */
export const drawStrand = (
  path: PathData,
  { colour, width }: { colour: string; width: number },
): Svg => [
  offsetFromLight(
    1 + width * 0.14,
    strokePath(path, {
      colour: SHADOW_COLOUR,
      width: width + 1.5,
      opacity: 0.24,
    }),
  ),
  strokePath(path, { colour, width }),
  offsetFromLight(
    -width * 0.2,
    strokePath(path, { colour: WHITE, width: width * 0.24, opacity: 0.3 }),
  ),
];
