import { applyRelief } from '../canvas/filters';
import { drawAt, drawRing } from '../canvas/layout';
import { createBlob } from '../canvas/paths';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { drawParmesanShred } from '../ingredients/dairy';
import { drawBasilSprig } from '../ingredients/leaves';
import { drawNoodleNest } from '../ingredients/noodles';
import { drawMeatball } from '../ingredients/poultry';
import { drawDip, drawSauce } from '../ingredients/sauces';
import { drawBlackPepper } from '../ingredients/seasonings';
import { drawDicedTomato } from '../ingredients/tomatoes';
import { drawPlate, drawRamekin, PORCELAIN } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawFood = () => [
  drawNoodleNest({
    radius: 262,
    width: 8,
    colours: ['#f6d47c', '#f1c866', '#fae096'],
    baseColour: '#cf9440',
  }),
  applyRelief({ height: 3 }, [
    drawSauce(createBlob({ rx: 158, roughness: 0.16, vertexCount: 26 }), {
      colour: '#d8381a',
      patchColour: '#a81e0e',
    }),
    packPieces(drawDicedTomato, { rx: 155, spacing: 44, scale: 0.85 }),
  ]),
  drawRing(() => scatterPieces(drawMeatball, { rx: 10, count: 1 }), {
    count: 5,
    radius: 94,
    startAngle: -70,
    scale: 1.08,
  }),
  scatterPieces(drawParmesanShred, { rx: 130, count: 90 }),
  scatterPieces(drawBlackPepper, { rx: 220, count: 90 }),
  drawAt({ x: -4, y: 4, angle: -35, scale: 1.05 }, drawBasilSprig),
];

export const drawTurkeyMeatballSpaghetti = () => [
  drawTable('#8fb89c'),
  drawNapkin({ corner: 'topLeft', stripeColour: '#c4342a' }),
  drawPlate(PORCELAIN),
  drawFood(),
  drawAt({ x: 364, y: 85, angle: 6 }, drawFork),
  drawRamekin({ x: 378, y: -215 }, [
    drawDip('#ecd698'),
    scatterPieces(drawParmesanShred, { rx: 50, count: 240 }),
  ]),
  drawAt({ x: -385, y: 228, angle: -40 }, drawBasilSprig),
];
