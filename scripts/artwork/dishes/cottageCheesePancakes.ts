import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies } from '../canvas/layout';
import { createBlob } from '../canvas/paths';
import { packPieces } from '../canvas/scatter';
import { drawBlueberry } from '../ingredients/berries';
import { drawPancake } from '../ingredients/breads';
import { drawDip, drawLiquid } from '../ingredients/sauces';
import { drawPlate, drawRamekin, PORCELAIN } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const MAPLE_SYRUP_COLOUR = '#b9661a';

const drawCompote = () => [
  drawLiquid(
    createBlob({ rx: 112, roughness: 0.3, vertexCount: 15 }),
    `${MAPLE_SYRUP_COLOUR}c0`,
  ),
  drawLiquid(
    createBlob({ rx: 80, roughness: 0.3, vertexCount: 15 }),
    '#5f1f56',
  ),
  applyRelief(
    { height: 3 },
    packPieces(drawBlueberry, { rx: 58, spacing: 30, scale: 1.1 }),
  ),
];

export const drawCottageCheesePancakes = () => [
  drawTable('#f3c6cc'),
  drawNapkin({ corner: 'bottomLeft', stripeColour: '#c2607a' }),
  drawPlate(PORCELAIN),
  drawLiquid(
    createBlob({
      x: 30,
      y: 90,
      rx: 185,
      ry: 145,
      roughness: 0.12,
      vertexCount: 14,
    }),
    '#df9a38',
  ),
  drawCopies(drawPancake, [
    { x: 44, y: 44 },
    { x: 8, y: 24 },
    { x: -2, y: -20 },
    { x: -40, y: -50 },
  ]),
  drawAt({ x: -38, y: -50 }, drawCompote),
  applyRelief({ height: 3 }, [
    packPieces(drawBlueberry, {
      x: -150,
      y: 160,
      rx: 50,
      ry: 42,
      spacing: 33,
      scale: 1.1,
    }),
    packPieces(drawBlueberry, {
      x: 180,
      y: -120,
      rx: 36,
      ry: 52,
      spacing: 33,
      scale: 1.1,
    }),
  ]),
  drawRamekin({ x: -378, y: -205 }, drawDip(MAPLE_SYRUP_COLOUR)),
  drawRamekin(
    { x: 378, y: -220 },
    packPieces(drawBlueberry, { rx: 42, spacing: 22 }),
  ),
  drawAt({ x: 362, y: 90, angle: 6 }, drawFork),
];
