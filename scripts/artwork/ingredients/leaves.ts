// Each leaf has its base at the origin and points along the x axis.
import { drawCopies } from '../canvas/layout';
import { createBlob } from '../canvas/paths';
import { pickRandom } from '../canvas/random';
import { drawDome, drawStrand } from '../canvas/solids';
import { strokePath, type Drawer, type PathData } from '../canvas/svg';

function drawVeins({ length, spread }: { length: number; spread: number }) {
  const style = { colour: '#d5efb0', width: 1.1, opacity: 0.45 };
  return [
    strokePath(`M0 0H${length * 0.92}`, { ...style, width: 1.8 }),
    [0.14, 0.34, 0.54].map(fraction =>
      [spread, -spread].map(y =>
        strokePath(
          `M${length * fraction} 0q${length * 0.08} ${y * 0.7} ${length * 0.24} ${y}`,
          style,
        ),
      ),
    ),
  ];
}

type Leaf = { colours: string[]; length: number; veinSpread: number };

const drawLeaf = (path: PathData, { colours, length, veinSpread }: Leaf) => [
  drawDome(path, { colour: pickRandom(colours) }),
  drawVeins({ length, spread: veinSpread }),
];

const MINT_PATH =
  'M0 0L3 -10 6 -9 10 -16 14 -14 19 -18 23 -15 29 -17 32 -13 38 -13 40 -9 46 -7 52 0 46 7 40 9 38 13 32 13 29 17 23 15 19 18 14 14 10 16 6 9 3 10Z';

const drawMintLeaf = () =>
  drawLeaf(MINT_PATH, {
    colours: ['#46a548', '#55b150'],
    length: 50,
    veinSpread: 11,
  });

export const drawBasilLeaf = () =>
  drawLeaf('M0 0C6 -28 44 -26 64 0C44 26 6 28 0 0Z', {
    colours: ['#2f8c34', '#3c9b3a'],
    length: 62,
    veinSpread: 13,
  });

export const drawSpinachLeaf = () => [
  drawStrand('M4 0Q-12 0 -26 6', { colour: '#6fa84a', width: 4 }),
  drawLeaf('M0 0C-2 -34 60 -34 76 0C60 34 -2 34 0 0Z', {
    colours: ['#2b7430', '#358238'],
    length: 74,
    veinSpread: 17,
  }),
];

export const drawWiltedSpinach = () =>
  drawDome(createBlob({ rx: 30, ry: 15, roughness: 0.38, vertexCount: 11 }), {
    colour: pickRandom(['#24652a', '#2f7a30', '#3b8634']),
    markings: strokePath('M-26 2Q0 -5 26 1M-8 -1l12 8M0 -2l11 -8', {
      colour: '#8fc468',
      width: 1.5,
      opacity: 0.6,
    }),
  });

const ROCKET_PATH =
  'M-50 -1.5L-28 -3Q-26 -17 -18 -14L-14 -4Q-8 -24 1 -19L4 -6Q12 -25 21 -19L22 -8Q42 -19 54 0Q42 19 25 8L23 19Q14 24 7 6L3 19Q-6 23 -11 4L-16 14Q-24 16 -26 3L-50 1.5Z';

/** Centred on the origin, unlike the other leaves, so that it scatters evenly. */
export const drawRocketLeaf = () => [
  drawDome(ROCKET_PATH, {
    colour: pickRandom(['#3f8c30', '#559f38', '#31782c', '#68ad40']),
  }),
  strokePath('M-62 2Q-20 -1 46 0', {
    colour: '#b5d98a',
    width: 2,
    opacity: 0.85,
  }),
];

const drawSprig = (drawSingleLeaf: Drawer) =>
  drawCopies(drawSingleLeaf, [
    { angle: -75, scale: 0.9 },
    { angle: 80, scale: 0.85 },
    { angle: 0 },
    { angle: 185, scale: 0.55 },
  ]);

export const drawMintSprig = () => drawSprig(drawMintLeaf);
export const drawBasilSprig = () => drawSprig(drawBasilLeaf);
