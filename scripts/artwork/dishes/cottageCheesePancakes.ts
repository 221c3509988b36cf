import { applyRelief } from '../canvas/filters';
import type { Ellipse } from '../canvas/geometry';
import { drawAt, drawRing, drawRow } from '../canvas/layout';
import { WHITE } from '../canvas/lighting';
import { createLobedShape } from '../canvas/paths';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { strokePath } from '../canvas/svg';
import { drawBlueberry } from '../ingredients/berries';
import { drawPancake } from '../ingredients/breads';
import { drawDip, drawLiquid, drawSauce } from '../ingredients/sauces';
import { drawPlate, drawRamekin, PORCELAIN } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const MAPLE_SYRUP_COLOUR = '#c46c12';

/** A pool on the top pancake that drips down the side of the stack. */
const SYRUP_PATH =
  'M-122 -10C-134 -70 -84 -92 -52 -112C-10 -140 40 -116 76 -98C126 -74 124 -30 140 6C158 40 168 60 168 112C168 136 140 136 140 114C140 92 116 96 116 122L118 212C118 240 84 240 86 212L86 160C86 136 56 138 56 160L56 180C56 204 26 204 26 180C26 130 -10 130 -44 120C-110 102 -108 46 -122 -10Z';

const SYRUP_HIGHLIGHT_PATH =
  'M-110 -30Q-108 -62 -76 -82M96 176v34M36 166v14M149 96v18';

const drawBlueberryHeap = (area: Ellipse) =>
  applyRelief({ height: 3 }, [
    packPieces(drawBlueberry, { ...area, spacing: 32, scale: 1.1 }),
    scatterPieces(drawBlueberry, {
      ...area,
      rx: 8,
      ry: 8,
      count: 1,
      scale: 1.15,
    }),
  ]);

const drawCompote = () => [
  drawLiquid(SYRUP_PATH, `${MAPLE_SYRUP_COLOUR}d0`),
  strokePath(SYRUP_HIGHLIGHT_PATH, { colour: WHITE, width: 4, opacity: 0.45 }),
  drawSauce(createLobedShape({ rx: 84, lobeCount: 6, lobeDepth: 0.06 }), {
    colour: '#76245e',
    patchColour: '#40164a',
  }),
  drawBlueberryHeap({ rx: 66 }),
];

export const drawCottageCheesePancakes = () => [
  drawTable('#f3c6cc'),
  drawNapkin({ corner: 'bottomLeft', stripeColour: '#c2607a' }),
  drawPlate(PORCELAIN),
  drawLiquid(
    createLobedShape({
      x: 36,
      y: 70,
      rx: 196,
      ry: 168,
      lobeCount: 7,
      lobeDepth: 0.035,
    }),
    '#df9a38',
  ),
  drawRow(drawPancake, {
    count: 4,
    from: { x: 30, y: 30, scale: 1.12 },
    to: { x: -38, y: -48 },
  }),
  drawAt({ x: -38, y: -50 }, drawCompote),
  drawBlueberryHeap({ x: -146, y: 158, rx: 50, ry: 42 }),
  drawBlueberryHeap({ x: 182, y: -118, rx: 36, ry: 52 }),
  drawRamekin({ x: -378, y: -205 }, drawDip(MAPLE_SYRUP_COLOUR)),
  drawRamekin({ x: 378, y: -220 }, [
    drawRing(drawBlueberry, { count: 6, radius: 31 }),
    drawBlueberry(),
  ]),
  drawAt({ x: 362, y: 90, angle: 6 }, drawFork),
];
