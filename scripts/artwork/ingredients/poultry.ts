import { applyBumpMap, applyMottling, applyRelief } from '../canvas/filters';
import { drawSoftSpot } from '../canvas/gradients';
import { drawAt } from '../canvas/layout';
import { drawHighlight } from '../canvas/lighting';
import {
  createBlob,
  createRectangle,
  createRoundedPolygon,
} from '../canvas/paths';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawDome } from '../canvas/solids';
import { clipToPath, fillPath } from '../canvas/svg';
import { drawGrillMarks } from './grillMarks';
import { drawChoppedHerb } from './seasonings';

const SLICE_WIDTH = 47;
/** Half the length of each slice, from the thin end of the breast. */
const SLICE_HALF_LENGTHS = [44, 64, 78, 87, 88, 78, 54];

function drawChickenSlice(halfLength: number) {
  const path = createRoundedPolygon(
    [
      [-30, -halfLength],
      [14, -halfLength],
      [32, 0],
      [14, halfLength],
      [-30, halfLength],
      [-36, 0],
    ],
    0.38,
  );
  return applyRelief({ height: 3 }, [
    drawAt({ x: 12, y: 2 }, () => fillPath(path, '#fbf0da')),
    applyBumpMap({ bumpSize: 12, depth: 2, gloss: 0.6 }, [
      applyMottling(
        { colour: '#b05c1a', patchSize: 18 },
        fillPath(path, '#e8a850'),
      ),
      clipToPath(
        path,
        drawAt({ angle: 32 }, () =>
          drawGrillMarks({ count: 5, spacing: 36, length: 200 }),
        ),
      ),
    ]),
  ]);
}

export const drawSlicedChickenBreast = () =>
  SLICE_HALF_LENGTHS.map((halfLength, index) =>
    drawAt({ x: (3 - index) * SLICE_WIDTH, angle: 8 + getJitter(2) }, () =>
      drawChickenSlice(halfLength),
    ),
  );

type Marinade = { colour: string; charColour: string };

const drawGrilledChicken = ({ colour, charColour }: Marinade) =>
  applyBumpMap({ bumpSize: 15, depth: 3, gloss: 0.7 }, [
    applyMottling({ colour: charColour, patchSize: 20 }, [
      drawDome(
        createRectangle({ width: 58, height: 66, rounding: 0.33, jitter: 7 }),
        {
          colour,
          markings: drawAt({ angle: 55 + getJitter(12) }, () =>
            drawGrillMarks({ count: 2, spacing: 26, length: 56 }),
          ),
        },
      ),
    ]),
  ]);

export const drawSouvlakiChicken = () => [
  drawGrilledChicken({ colour: '#eaa94c', charColour: '#a04a12' }),
  scatterPieces(drawChoppedHerb, { rx: 25, count: 8, scale: 0.6 }),
];

export const drawTikkaChicken = () =>
  drawGrilledChicken({ colour: '#f0822a', charColour: '#a82c0e' });

export const drawMeatball = () =>
  applyRelief({ height: 6 }, [
    applyBumpMap({ bumpSize: 10, depth: 3, gloss: 0.6 }, [
      applyMottling({ colour: '#55220a', patchSize: 14 }, [
        drawDome(createBlob({ rx: 44, roughness: 0.05, vertexCount: 16 }), {
          colour: '#9a5524',
          markings: drawSoftSpot({
            x: 22,
            rx: 34,
            colour: '#c42e14',
            opacity: 0.8,
          }),
        }),
      ]),
    ]),
    drawHighlight({ radius: 42, opacity: 0.16 }),
  ]);

export const drawTurkeyMince = () =>
  drawDome(
    createBlob({
      rx: getRandom(8, 13),
      ry: 9,
      roughness: 0.36,
      vertexCount: 14,
    }),
    {
      colour: pickRandom(['#c58748', '#b06e34', '#d69f60', '#975628']),
    },
  );
