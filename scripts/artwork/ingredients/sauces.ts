import { createStrokeOutline, type Curve } from '../canvas/curves';
import { applyBumpMap, applyMottling } from '../canvas/filters';
import { offsetFromLight, SHADOW_COLOUR, WHITE } from '../canvas/lighting';
import { createArc, createCircle } from '../canvas/paths';
import { getRandom } from '../canvas/random';
import { drawDome } from '../canvas/solids';
import { clipToPath, fillPath, strokePath, type PathData } from '../canvas/svg';

/** A glossy pool or trail of liquid. */
export const drawLiquid = (path: PathData, colour: string) => [
  offsetFromLight(1.5, fillPath(path, SHADOW_COLOUR, { opacity: 0.16 })),
  fillPath(path, colour),
  clipToPath(
    path,
    offsetFromLight(
      3,
      strokePath(path, { colour: WHITE, width: 1.6, opacity: 0.45 }),
    ),
  ),
];

/** A poured trail that varies in width and tapers at both ends. */
export function drawDrizzle(
  curve: Curve,
  { colour, width }: { colour: string; width: number },
) {
  const phase = getRandom(0, 2 * Math.PI);
  const path = createStrokeOutline(curve, progress => {
    const taper = Math.sqrt(Math.sin(Math.PI * progress));
    return width * taper * (0.72 + 0.28 * Math.sin(progress * 17 + phase));
  });
  return drawLiquid(path, colour);
}

/** A thick sauce with an uneven, wet surface. */
export const drawSauce = (
  path: PathData,
  { colour, patchColour }: { colour: string; patchColour: string },
) =>
  applyBumpMap({ bumpSize: 26, depth: 5, gloss: 0.55 }, [
    applyMottling(
      { colour: patchColour, patchSize: 55 },
      fillPath(path, colour),
    ),
  ]);

/** A smooth liquid, sized to fill a ramekin. */
export const drawDip = (colour: string) => [
  drawDome(createCircle(54), { colour }),
  strokePath(createArc({ radius: 36, startAngle: 15, sweep: 55 }), {
    colour: WHITE,
    width: 4,
    opacity: 0.5,
  }),
];
