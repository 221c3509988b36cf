import { applyMottling, applyRelief } from '../canvas/filters';
import { createRadialGradient, drawSoftSpot } from '../canvas/gradients';
import { createBlob } from '../canvas/paths';
import { getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawDome, drawSlab } from '../canvas/solids';
import { fillPath, strokePath, type PathData } from '../canvas/svg';

const TOAST_PATH =
  'M-84 -38C-116 -66 -84 -108 0 -106C84 -108 116 -66 84 -38L88 84Q88 100 70 100H-70Q-88 100 -88 84Z';

export function drawToast() {
  const drawCrumb = () =>
    fillPath(
      createBlob({ rx: getRandom(1.5, 4), ry: 1.6, roughness: 0.3 }),
      pickRandom(['#7e4a1c', '#f5dfb0']),
      { opacity: 0.55 },
    );
  return applyRelief({ height: 4 }, [
    applyMottling({ colour: '#a05c22', patchSize: 22 }, [
      drawSlab(TOAST_PATH, {
        colour: createRadialGradient(['#cf9048', '#dba660', '#ebc88c'], {
          radius: 0.62,
        }),
        sideColour: '#74401a',
        height: 8,
        markings: scatterPieces(drawCrumb, { rx: 125, count: 420 }),
      }),
    ]),
    applyMottling(
      { colour: '#74401a', patchSize: 9 },
      strokePath(TOAST_PATH, { colour: '#a8662c', width: 7 }),
    ),
  ]);
}

const drawBlister = () =>
  drawSoftSpot({
    rx: getRandom(4, 14),
    ry: getRandom(3, 8),
    colour: pickRandom(['#a8621e', '#c4852e', '#86481a']),
    opacity: getRandom(0.3, 0.85),
  });

export const drawPitta = () =>
  applyRelief({ height: 6 }, [
    applyMottling({ colour: '#dca558', patchSize: 36 }, [
      drawDome(
        createBlob({ rx: 158, ry: 222, roughness: 0.025, vertexCount: 16 }),
        {
          colour: '#f8e6bc',
          markings: scatterPieces(drawBlister, {
            rx: 158,
            ry: 222,
            count: 130,
            scale: 1.3,
          }),
        },
      ),
    ]),
  ]);

/** The part of a corn tortilla inside `path`. */
export const drawTortilla = (path: PathData) =>
  applyRelief({ height: 4 }, [
    applyMottling({ colour: '#e3ac48', patchSize: 9 }, [
      drawSlab(path, {
        colour: '#f8da86',
        sideColour: '#cf9c42',
        height: 3,
        markings: scatterPieces(drawBlister, { rx: 170, count: 150 }),
      }),
    ]),
  ]);

export function drawPancake() {
  const colours = [
    '#d48a34',
    '#cf8230',
    '#d9933c',
    '#cc7e2c',
    '#d68e38',
    '#e2a54c',
    '#f9dfa0',
  ];
  return applyRelief({ height: 5 }, [
    applyMottling({ colour: '#efc06c', patchSize: 18 }, [
      drawSlab(createBlob({ rx: 162, roughness: 0.022, vertexCount: 18 }), {
        colour: createRadialGradient(colours),
        sideColour: '#f5dca0',
        height: 13,
      }),
    ]),
  ]);
}
