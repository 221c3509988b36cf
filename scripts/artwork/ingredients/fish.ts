import { applyBumpMap, applyMottling, applyRelief } from '../canvas/filters';
import { createLinearGradient, drawSoftSpot } from '../canvas/gradients';
import { drawAt, drawRow } from '../canvas/layout';
import { WHITE } from '../canvas/lighting';
import { createRoundedPolygon } from '../canvas/paths';
import { getJitter, getRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawSlab } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';
import { drawBlackPepper, drawChoppedHerb, drawPaprika } from './seasonings';

const SALMON_PATH =
  'M-168 -52Q-20 -84 158 -66Q176 -62 176 -40L174 46Q172 64 152 66Q-10 82 -164 54Q-180 50 -180 32V-32Q-180 -48 -168 -52Z';

export function drawSalmonFillet() {
  const drawFatLine = () =>
    strokePath(`M22 -80Q${getJitter(4)} -50 -10 -14Q${getJitter(4)} 40 26 80`, {
      colour: '#ffdcc0',
      width: getRandom(2, 3.6),
      opacity: 0.75,
    });
  return applyRelief({ height: 7 }, [
    applyBumpMap({ bumpSize: 18, depth: 2, gloss: 0.5 }, [
      applyMottling({ colour: '#cf5a20', patchSize: 30 }, [
        drawSlab(SALMON_PATH, {
          colour: createLinearGradient(['#fca46c', '#f8844e', '#ee7038']),
          sideColour: '#f7a880',
          height: 11,
          markings: drawRow(drawFatLine, {
            count: 13,
            from: { x: -170 },
            to: { x: 160 },
          }),
        }),
      ]),
    ]),
    scatterPieces(drawBlackPepper, { rx: 165, ry: 58, count: 70, scale: 0.8 }),
  ]);
}

type FlakedFish = {
  colours: string[];
  sideColour: string;
  flakeLengths: number[];
};

const FLAKE_SPACING = 15;

/** A piece of cooked fish, as overlapping curved flakes. */
const drawFlakedFish = ({ colours, sideColour, flakeLengths }: FlakedFish) =>
  applyRelief(
    { height: 3 },
    flakeLengths.map((length, index) => {
      const x = (flakeLengths.length / 2 - index) * FLAKE_SPACING;
      const top = -length / 2 + getJitter(3);
      const bottom = length / 2 + getJitter(3);
      const path = createRoundedPolygon(
        [
          [x - 24, top],
          [x, top],
          [x + 12, getJitter(7)],
          [x, bottom],
          [x - 24, bottom],
          [x - 22, 0],
        ],
        0.34,
      );
      return [
        drawAt({ x: 2.2, y: 1 }, () => fillPath(path, sideColour)),
        fillPath(path, createLinearGradient(colours, 'horizontal')),
      ];
    }),
  );

export const drawCodChunk = () => [
  drawFlakedFish({
    colours: ['#f6ead2', '#fbf4e4', WHITE],
    sideColour: '#e0c8a0',
    flakeLengths: [58, 68, 72, 72, 66],
  }),
  drawSoftSpot({
    x: getJitter(14),
    rx: 32,
    ry: 22,
    colour: '#eaa040',
    opacity: 0.3,
  }),
  scatterPieces(drawPaprika, { rx: 32, ry: 26, count: 22, scale: 0.5 }),
  scatterPieces(drawChoppedHerb, { rx: 28, count: 6, scale: 0.7 }),
];

export const drawTunaChunk = () =>
  applyBumpMap({ bumpSize: 7, depth: 1.3 }, [
    drawFlakedFish({
      colours: ['#d9a088', '#e2b098', '#f0cdb6'],
      sideColour: '#b47a62',
      flakeLengths: [
        getRandom(24, 40),
        getRandom(44, 58),
        getRandom(44, 58),
        getRandom(30, 46),
      ],
    }),
  ]);
