import { applyRelief } from '../canvas/filters';
import { drawAt, drawRow } from '../canvas/layout';
import { getJitter } from '../canvas/random';
import { drawStrand } from '../canvas/solids';
import type { Drawer } from '../canvas/svg';

type Skewer = { length: number; pieceCount: number };

/** The length of bare stick at each end, measured from the last piece's centre. */
const END_MARGIN = 76;

/** A horizontal wooden skewer, threaded with pieces from `drawPiece`. */
export function drawSkewer(drawPiece: Drawer, { length, pieceCount }: Skewer) {
  const lastX = length / 2 - END_MARGIN;
  const drawTiltedPiece = () =>
    drawAt({ y: getJitter(3), angle: getJitter(10) }, drawPiece);
  return applyRelief({ height: 4 }, [
    drawStrand(`M${-length / 2} 0h${length}`, { colour: '#d9b074', width: 7 }),
    drawRow(drawTiltedPiece, {
      count: pieceCount,
      from: { x: lastX },
      to: { x: -lastX },
    }),
  ]);
}
