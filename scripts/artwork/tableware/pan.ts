import { drawRing } from '../canvas/layout';
import { drawFlatShading, WHITE } from '../canvas/lighting';
import { createCircle } from '../canvas/paths';
import { drawSlab } from '../canvas/solids';
import { fillPath, strokePath, type Svg } from '../canvas/svg';
import { CONTENTS_RADIUS } from './crockery';
import { drawCastShadow, drawInnerWall, drawVesselContents } from './shadows';

const PAN_HANDLE_PATH =
  'M264 -84L322 -70Q346 -62 346 -36V36Q346 62 322 70L264 84ZM280 -52V52L312 44Q322 41 322 30V-30Q322 -41 312 -44Z';

/** A shallow, two-handled pan. */
export function drawPan(colour: string, contents: Svg) {
  const path = createCircle(288);
  const drawHandle = () => [
    drawCastShadow(PAN_HANDLE_PATH, { height: 9 }),
    drawSlab(PAN_HANDLE_PATH, { colour, sideColour: '#1f1a19', height: 3 }),
    strokePath(PAN_HANDLE_PATH, { colour: WHITE, width: 2, opacity: 0.18 }),
  ];
  return [
    drawCastShadow(path, { height: 22 }),
    drawRing(drawHandle, { count: 2, startAngle: -14 }),
    fillPath(path, colour),
    drawFlatShading(path),
    drawInnerWall({ radius: 276, opacity: 0.6 }),
    drawVesselContents(CONTENTS_RADIUS, contents),
  ];
}
