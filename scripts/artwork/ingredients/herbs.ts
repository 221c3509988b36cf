import { drawCopies, drawRow, repeatDrawing } from '../canvas/layout';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { drawDome, drawStrand } from '../canvas/solids';
import { strokePath, type PathData } from '../canvas/svg';

const CORIANDER_LOBE =
  'M0 0L10 -9Q16 -15 19 -10Q26 -12 25 -5Q33 -3 30 0Q33 3 25 5Q26 12 19 10Q16 15 10 9Z';
const PARSLEY_LOBE =
  'M0 0L10 -7 19 -13 18 -7 28 -8 25 -3 35 0 25 3 28 8 18 7 19 13 10 7Z';

function drawLobedLeaf(lobePath: PathData, colour: string) {
  const drawLobe = () => [
    drawDome(lobePath, { colour }),
    strokePath('M0 0H24M9 0l8 -6M9 0l8 6', {
      colour: '#c6e8a0',
      width: 0.9,
      opacity: 0.55,
    }),
  ];
  return [
    drawStrand('M0 0Q-12 0 -22 5', { colour: '#7dba52', width: 2.2 }),
    drawCopies(drawLobe, [
      { angle: -62, scale: 0.85 },
      { angle: 62, scale: 0.85 },
      { angle: 0 },
    ]),
  ];
}

export const drawCorianderLeaf = () =>
  drawLobedLeaf(CORIANDER_LOBE, pickRandom(['#3f9e38', '#52ad40']));

export const drawParsleyLeaf = () =>
  drawLobedLeaf(PARSLEY_LOBE, pickRandom(['#2c8230', '#389236']));

export function drawDillSprig() {
  const style = { colour: '#3d8034', width: 1.6 };
  const drawFrond = () =>
    strokePath(
      'M0 0Q14 1 32 -2M7 0l11 -9M9 0l12 8M16 0l10 -8M18 0l10 5',
      style,
    );
  const drawFrondPair = () =>
    drawCopies(drawFrond, [
      { angle: -42 + getJitter(8) },
      { x: 4, angle: 42 + getJitter(8) },
    ]);
  return [
    strokePath('M-45 0H44', { ...style, width: 2 }),
    drawRow(drawFrondPair, {
      count: 4,
      from: { x: -28 },
      to: { x: 26, scale: 0.6 },
    }),
  ];
}

const CHIVE_COLOURS = ['#35892e', '#4b9f38'];

export const drawSnippedChive = () =>
  drawStrand(`M-4 0h${getRandom(5, 11)}`, {
    colour: pickRandom(CHIVE_COLOURS),
    width: 3.4,
  });

export const drawChiveBunch = () =>
  repeatDrawing(9, () => {
    const lean = getJitter(30);
    const path = `M${-lean * 0.6} ${130 + getJitter(8)}Q0 20 ${lean} ${-140 + getJitter(22)}`;
    return drawStrand(path, { colour: pickRandom(CHIVE_COLOURS), width: 4.5 });
  });
