import { drawAt, drawCopies } from '../canvas/layout';
import { createBlob } from '../canvas/paths';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { drawLemonSlice } from '../ingredients/citrus';
import { drawQuinoa } from '../ingredients/grains';
import { drawBroccoliFloret } from '../ingredients/greenVegetables';
import { drawParsleyLeaf } from '../ingredients/herbs';
import { drawSlicedChickenBreast } from '../ingredients/poultry';
import { drawLiquid } from '../ingredients/sauces';
import { drawChoppedHerb } from '../ingredients/seasonings';
import { drawPlate, PORCELAIN } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawLiquid(createBlob({ x: -5, y: 140, rx: 180, ry: 100 }), '#f3d688'),
  drawQuinoa({ x: -88, y: -72, rx: 150, ry: 146 }),
  scatterPieces(drawChoppedHerb, { x: -88, y: -72, rx: 140, count: 70 }),
  drawCopies(drawBroccoliFloret, [
    { x: 58, y: -182, angle: -10, scale: 1.15 },
    { x: 142, y: -142, angle: 35, scale: 1.15 },
    { x: 198, y: -58, angle: 60, scale: 1.1 },
    { x: 200, y: 24, angle: 90, scale: 1.05 },
    { x: 56, y: -88, angle: -25, scale: 1.15 },
    { x: 122, y: -36, angle: 25, scale: 1.2 },
  ]),
  drawAt({ x: -28, y: 108, angle: 6, scale: 1.12 }, drawSlicedChickenBreast),
  scatterPieces(drawChoppedHerb, {
    x: -30,
    y: 110,
    rx: 165,
    ry: 85,
    count: 50,
    scale: 0.85,
  }),
  drawCopies(drawLemonSlice, [
    { x: 188, y: 116 },
    { x: 148, y: 172, angle: 20 },
  ]),
];

export const drawLemonChickenQuinoa = () => [
  drawTable('#b3cca4'),
  drawNapkin({ corner: 'bottomLeft', stripeColour: '#5c8a54' }),
  drawPlate(PORCELAIN),
  drawFood(),
  drawAt({ x: 362, y: 70, angle: 5 }, drawFork),
  drawCopies(drawLemonSlice, [
    { x: -378, y: -205, scale: 1.2 },
    { x: -318, y: -255, scale: 0.85 },
  ]),
  packPieces(drawParsleyLeaf, {
    x: 370,
    y: -225,
    rx: 46,
    spacing: 50,
    scale: 1.1,
  }),
];
