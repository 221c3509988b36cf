import { applyBumpMap, applyRelief } from '../canvas/filters';
import {
  createLinearGradient,
  createRadialGradient,
  drawSoftSpot,
} from '../canvas/gradients';
import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { offsetFromLight } from '../canvas/lighting';
import { createBlob, createCircle, createLobedShape } from '../canvas/paths';
import { getJitter, getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawDome, drawSlab } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';

function drawBroccoliCluster() {
  const drawBud = () =>
    fillPath(
      createCircle(getRandom(1.2, 2.4)),
      pickRandom(['#6db545', '#54a03a', '#8ac858', '#245f24']),
    );
  return [
    drawDome(createBlob({ rx: 18, roughness: 0.14, vertexCount: 14 }), {
      colour: pickRandom(['#2f7a2c', '#388732']),
    }),
    scatterPieces(drawBud, { rx: 15, count: 46 }),
  ];
}

export const drawBroccoliFloret = () =>
  applyRelief({ height: 3 }, [
    drawDome('M-30 0Q-10 26 -11 56Q0 62 11 56Q10 26 30 0Z', {
      colour: '#a3cf68',
      markings: strokePath('M-3 48Q-4 28 -14 10M4 46Q5 28 14 10', {
        colour: '#6fa644',
        width: 2.4,
      }),
    }),
    drawCopies(drawBroccoliCluster, [
      { x: -32, y: 0 },
      { x: 32, y: 0 },
      { x: -27, y: -22 },
      { x: 27, y: -22 },
      { x: -9, y: -35 },
      { x: 11, y: -34 },
      { x: -12, y: 2 },
      { x: 12, y: 1 },
      { y: -16, scale: 1.15 },
    ]),
  ]);

export function drawAsparagusSpear() {
  const drawBract = () =>
    fillPath(`M0 ${getJitter(4) - 5}l15 4 -14 6Z`, '#46782c');
  const drawTipScales = () =>
    drawCopies(
      () =>
        drawDome('M-8 0Q2 -9 16 0Q2 9 -8 0Z', {
          colour: pickRandom(['#4c7f30', '#5a8a38', '#56703a']),
        }),
      [{ y: -5, angle: -12 }, { y: 5, angle: 12 }, { x: -4 }],
    );
  return drawAt({ x: getJitter(12), angle: getJitter(2.5) }, () => [
    drawSlab('M-150 -10L125 -7V7L-152 10Z', {
      colour: createLinearGradient(['#aed262', '#72a83a', '#4b8429']),
      sideColour: '#3c6e22',
      height: 2,
    }),
    drawRow(drawBract, { count: 6, from: { x: -115 }, to: { x: 85 } }),
    drawRow(drawTipScales, {
      count: 5,
      from: { x: 152, scale: 0.6 },
      to: { x: 114, scale: 1.15 },
    }),
  ]);
}

export function drawMangetout() {
  const drawSeedBulge = () => [
    offsetFromLight(
      3,
      drawSoftSpot({ rx: 9, colour: '#357f22', opacity: 0.6 }),
    ),
    drawSoftSpot({ rx: 8, colour: '#a9dc68' }),
  ];
  return [
    drawDome('M-62 -4Q0 -18 54 -12L66 -16L60 -4C44 24 -40 26 -62 -4Z', {
      colour: pickRandom(['#5fb234', '#6fbd3c']),
    }),
    drawRow(drawSeedBulge, {
      count: 5,
      from: { x: -36, y: 1 },
      to: { x: 38, y: -1 },
    }),
    strokePath('M-58 -4Q0 -16 56 -10', { colour: '#c4e88c', width: 2 }),
  ];
}

export const drawCaper = () => [
  drawDome(createBlob({ rx: 9, ry: 7.5 }), { colour: '#66762c' }),
  strokePath('M-6 -2Q0 -5 7 0M-6 2Q0 4 7 0', { colour: '#414e1a', width: 1 }),
];

/** A cupped butterhead leaf, with its stalk towards negative x. */
export function drawLettuceCup() {
  const drawVeinPair = () =>
    strokePath('M0 0Q20 -50 66 -84M0 0Q20 50 66 84', {
      colour: '#eef8cc',
      width: 2.4,
      opacity: 0.6,
    });
  const drawLayer = (rx: number, colours: string[]) =>
    applyRelief({ height: 3 }, [
      applyBumpMap({ bumpSize: 30, depth: 5, gloss: 0.2 }, [
        drawDome(
          createLobedShape({
            rx,
            ry: rx * 0.82,
            lobeCount: 11,
            lobeDepth: 0.04,
          }),
          {
            colour: createRadialGradient(colours, { x: 0.4, radius: 0.6 }),
            markings: [
              drawRow(drawVeinPair, {
                count: 6,
                from: { x: -115 },
                to: { x: 70 },
              }),
              fillPath('M-135 -12L115 0L-135 12Z', '#eef7cf'),
            ],
          },
        ),
      ]),
    ]);
  return [
    drawLayer(128, ['#4c8c28', '#58a02e', '#8cd04a']),
    drawLayer(110, ['#e9f3b4', '#cfe88a', '#94cf50']),
  ];
}
