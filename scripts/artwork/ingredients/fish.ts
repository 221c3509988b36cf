import { applyBumpMap, applyMottling, applyRelief } from '../canvas/filters';
import { createLinearGradient } from '../canvas/gradients';
import { drawRow } from '../canvas/layout';
import { offsetFromLight, WHITE } from '../canvas/lighting';
import { createBlob } from '../canvas/paths';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { cycleDrawers, scatterPieces } from '../canvas/scatter';
import { drawSlab } from '../canvas/solids';
import { strokePath } from '../canvas/svg';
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

const COD_PATH =
  'M-48 -26Q-40 -37 -28 -33Q-18 -38 -8 -32Q4 -35 12 -28Q26 -29 34 -20Q52 -12 52 2Q50 16 34 22Q26 31 12 29Q2 36 -10 32Q-22 38 -30 33Q-44 36 -49 26Q-40 0 -48 -26Z';

export function drawCodChunk() {
  const drawFlakeEdge = () => {
    const path = `M${getJitter(4)} ${getRandom(-40, -28)}Q14 -10 14 ${getJitter(5)}T${getJitter(4)} ${getRandom(28, 40)}`;
    return [
      offsetFromLight(
        1.2,
        strokePath(path, { colour: '#cfa468', width: 2.6, opacity: 0.65 }),
      ),
      strokePath(path, { colour: WHITE, width: 1.6 }),
    ];
  };
  return applyRelief({ height: 3 }, [
    applyMottling({ colour: '#f3c880', patchSize: 22 }, [
      drawSlab(COD_PATH, {
        colour: '#fffdf6',
        sideColour: '#efdfc2',
        height: 7,
        markings: drawRow(drawFlakeEdge, {
          count: 5,
          from: { x: -38 },
          to: { x: 24 },
        }),
      }),
    ]),
    scatterPieces(cycleDrawers(drawPaprika, drawBlackPepper), {
      rx: 38,
      ry: 26,
      count: 18,
      scale: 0.45,
    }),
    scatterPieces(drawChoppedHerb, { rx: 28, count: 3, scale: 0.7 }),
  ]);
}

/** An angular shard with fibres along its length. */
export function drawTunaFlake() {
  const drawFibre = () =>
    strokePath(
      `M${getRandom(-36, -10)} 0l${getRandom(30, 56)} ${getJitter(2)}`,
      {
        colour: pickRandom(['#b98462', '#fbe6d0']),
        width: 1.1,
        opacity: 0.6,
      },
    );
  return drawSlab(
    createBlob({
      rx: getRandom(24, 36),
      ry: 15,
      roughness: 0.24,
      vertexCount: 19,
    }),
    {
      colour: pickRandom(['#eab898', '#e2a888', '#f1c8aa']),
      sideColour: '#b98260',
      height: 4,
      markings: drawRow(drawFibre, {
        count: 8,
        from: { y: -13 },
        to: { y: 13 },
      }),
    },
  );
}

export const drawTunaChunk = () =>
  applyRelief({ height: 4 }, [
    applyBumpMap({ bumpSize: 8, depth: 1.2 }, [
      drawRow(drawTunaFlake, {
        count: 3,
        from: { x: 7, y: 14, angle: 16 },
        to: { x: -7, y: -14, angle: -12 },
      }),
    ]),
  ]);
