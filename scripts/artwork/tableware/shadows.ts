// Stacked translucent strokes approximate a blur at a fraction of its cost.
import { createLinearGradient } from '../canvas/gradients';
import { repeatDrawing } from '../canvas/layout';
import { offsetFromLight, SHADOW_COLOUR, WHITE } from '../canvas/lighting';
import { createCircle } from '../canvas/paths';
import {
  clipToPath,
  fillPath,
  strokePath,
  type PathData,
  type Svg,
} from '../canvas/svg';

const STROKE_COUNT = 12;

/** The shadow that an object `height` pixels tall casts on the table. */
export const drawCastShadow = (
  path: PathData,
  { height }: { height: number },
) =>
  repeatDrawing(STROKE_COUNT, index => {
    const distance = (height * (index + 3)) / STROKE_COUNT;
    const style = {
      colour: SHADOW_COLOUR,
      width: distance * 1.85,
      opacity: 0.022,
    };
    return offsetFromLight(distance, strokePath(path, style));
  });

/** The shadow that a rim `height` pixels tall casts inside `path`. */
export function drawInnerShadow(
  path: PathData,
  { height, opacity }: { height: number; opacity: number },
) {
  const strokes = repeatDrawing(STROKE_COUNT, index =>
    strokePath(path, {
      colour: SHADOW_COLOUR,
      width: (height * 2.6 * (index + 1)) / STROKE_COUNT,
      opacity: opacity / STROKE_COUNT,
    }),
  );
  return clipToPath(path, offsetFromLight(height * 0.55, strokes));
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
