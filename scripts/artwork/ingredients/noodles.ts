import { applyRelief } from '../canvas/filters';
import { getPolarPoint } from '../canvas/geometry';
import { drawAt, repeatDrawing } from '../canvas/layout';
import { createArc, createCircle } from '../canvas/paths';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawStrand } from '../canvas/solids';
import { fillPath } from '../canvas/svg';

type NoodleStyle = { colours: string[]; width: number };

/** Four parallel noodles that curve around the origin. */
function drawNoodleBundle(radius: number, { colours, width }: NoodleStyle) {
  const sweep = getRandom(110, 200);
  return repeatDrawing(4, index => {
    const path = createArc({
      radius: radius + index * (width + 0.5),
      startAngle: getJitter(16),
      sweep,
    });
    return drawStrand(path, { colour: pickRandom(colours), width });
  });
}

const CENTRE_BUNDLE_COUNT = 26;
const OUTER_BUNDLE_COUNT = 70;

type NoodleNest = NoodleStyle & { radius: number; baseColour: string };

export function drawNoodleNest({ radius, baseColour, ...style }: NoodleNest) {
  // Each bundle is offset so that the nest's radius contains its whole curve.
  const outerBundles = repeatDrawing(OUTER_BUNDLE_COUNT, () => {
    const bundleRadius = radius * getRandom(0.22, 0.72);
    const maxOffset = radius - bundleRadius - 3 * style.width;
    const direction = getRandom(0, 360);
    const [x, y] = getPolarPoint(
      maxOffset * Math.sqrt(getRandom(0.05, 1)),
      direction,
    );
    return drawAt({ x, y, angle: direction - 80 + getJitter(70) }, () =>
      drawNoodleBundle(bundleRadius, style),
    );
  });
  return applyRelief({ height: 6 }, [
    fillPath(createCircle(radius * 0.85), baseColour),
    scatterPieces(() => drawNoodleBundle(radius * getRandom(0.1, 0.3), style), {
      rx: radius * 0.35,
      count: CENTRE_BUNDLE_COUNT,
    }),
    outerBundles,
  ]);
}
