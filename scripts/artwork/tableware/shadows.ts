import { applyBlur } from '../canvas/filters';
import { createLinearGradient } from '../canvas/gradients';
import { offsetFromLight, SHADOW_COLOUR, WHITE } from '../canvas/lighting';
import { createCircle } from '../canvas/paths';
import {
  clipToPath,
  fillPath,
  strokePath,
  type PathData,
  type Svg,
} from '../canvas/svg';

/** The shadow that an object `height` pixels tall casts on the table. */
export const drawCastShadow = (
  path: PathData,
  { height }: { height: number },
) =>
  offsetFromLight(
    height,
    applyBlur(
      { radius: height * 0.65 },
      fillPath(path, SHADOW_COLOUR, { opacity: 0.32 }),
    ),
  );

/** The shadow that a rim `height` pixels tall casts inside `path`. */
export function drawInnerShadow(
  path: PathData,
  { height, opacity }: { height: number; opacity: number },
) {
  const rim = strokePath(path, {
    colour: SHADOW_COLOUR,
    width: height * 1.4,
    opacity,
  });
  const shadow = applyBlur({ radius: height / 2 }, rim);
  return clipToPath(path, offsetFromLight(height * 0.55, shadow));
}

/** The inner wall of a vessel, which is darkest on the side nearest the light. */
export function drawInnerWall({
  radius,
  opacity,
}: {
  radius: number;
  opacity: number;
}) {
  const path = createCircle(radius);
  const colours = [SHADOW_COLOUR, `${SHADOW_COLOUR}70`, `${SHADOW_COLOUR}00`];
  return [
    fillPath(path, createLinearGradient(colours, 'diagonal'), { opacity }),
    strokePath(path, { colour: WHITE, width: 2, opacity: 0.45 }),
  ];
}

/** Clips `contents` to a vessel's inner `radius` and shades them from its rim. */
export function drawVesselContents(radius: number, contents: Svg) {
  const path = createCircle(radius);
  return [
    clipToPath(path, contents),
    drawInnerShadow(path, { height: 4 + radius / 36, opacity: 0.3 }),
  ];
}
