import { drawAt } from '../canvas/layout';
import { drawFlatShading, WHITE } from '../canvas/lighting';
import { createCircle } from '../canvas/paths';
import { getRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { fillPath, strokePath, type Svg } from '../canvas/svg';
import {
  drawCastShadow,
  drawInnerShadow,
  drawInnerWall,
  drawVesselContents,
} from './shadows';

export const PORCELAIN = '#fbf8f1';
/** The radius of the food in a bowl or a pan. */
export const CONTENTS_RADIUS = 256;

function drawStoneware(radius: number, glazeColour: string) {
  const path = createCircle(radius);
  const drawSpeck = () =>
    fillPath(createCircle(getRandom(0.4, 1.1)), '#6b5335', {
      opacity: getRandom(0.08, 0.3),
    });
  return [
    drawCastShadow(path, { height: 6 + radius / 20 }),
    fillPath(path, glazeColour),
    scatterPieces(drawSpeck, { rx: radius - 4, count: radius * 2 }),
    drawFlatShading(path),
    strokePath(path, { colour: '#c9ad84', width: 2.5, opacity: 0.8 }),
  ];
}

export function drawPlate(glazeColour: string) {
  const wellPath = createCircle(262);
  return [
    drawStoneware(296, glazeColour),
    drawInnerShadow(wellPath, { height: 12, opacity: 0.12 }),
    strokePath(wellPath, { colour: WHITE, width: 2, opacity: 0.4 }),
  ];
}

export const drawBowl = (glazeColour: string, contents: Svg) => [
  drawStoneware(292, glazeColour),
  drawInnerWall({ radius: 275, opacity: 0.36 }),
  drawVesselContents(CONTENTS_RADIUS, contents),
];

export const drawRamekin = (
  position: { x: number; y: number; scale?: number },
  contents: Svg,
) =>
  drawAt(position, () => [
    drawStoneware(64, PORCELAIN),
    drawInnerWall({ radius: 56, opacity: 0.3 }),
    drawVesselContents(50, contents),
  ]);
