import { drawHighlight } from '../canvas/lighting';
import { createRectangle } from '../canvas/paths';
import { drawSlab } from '../canvas/solids';

type CutColours = { colour: string; sideColour: string };

/** A small, moist cube of any vegetable. */
export const drawDicedPiece = (colours: CutColours) => [
  drawSlab(
    createRectangle({ width: 18, height: 16, rounding: 0.25, jitter: 2.5 }),
    { ...colours, height: 3 },
  ),
  drawHighlight({ radius: 11, opacity: 0.55 }),
];
