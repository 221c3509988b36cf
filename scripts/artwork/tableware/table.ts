import { drawFlatShading, SHADOW_COLOUR, WHITE } from '../canvas/lighting';
import { createCircle, createRectangle } from '../canvas/paths';
import { getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { CANVAS_HEIGHT, CANVAS_WIDTH, fillPath } from '../canvas/svg';

export function drawTable(colour: string) {
  const path = createRectangle({
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    rounding: 0,
  });
  const drawSpeck = () =>
    fillPath(
      createCircle(getRandom(0.5, 1.4)),
      pickRandom([WHITE, SHADOW_COLOUR]),
      { opacity: 0.06 },
    );
  return [
    fillPath(path, colour),
    scatterPieces(drawSpeck, { rx: 580, ry: 460, count: 900 }),
    drawFlatShading(path),
  ];
}
