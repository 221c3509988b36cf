import { applyBumpMap, applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { drawSpringOnionRing } from '../ingredients/alliums';
import { drawToast } from '../ingredients/breads';
import { drawAvocadoHalf, drawAvocadoSlice } from '../ingredients/fruit';
import { drawSpinachLeaf, drawWiltedSpinach } from '../ingredients/leaves';
import { drawDicedPepper } from '../ingredients/peppers';
import { drawBlackPepper } from '../ingredients/seasonings';
import { drawScrambledTofu } from '../ingredients/soy';
import { drawPlate, PORCELAIN } from '../tableware/crockery';
import { drawFork } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const drawToppedToast = () => [
  drawAt({ scale: 1.3 }, drawToast),
  applyRelief({ height: 6 }, [
    applyBumpMap({ bumpSize: 8, depth: 1.3 }, [
      [-46, 44].map(y =>
        packPieces(drawScrambledTofu, { y, rx: 96, ry: 70, spacing: 14 }),
      ),
      packPieces(drawScrambledTofu, {
        rx: 112,
        ry: 128,
        spacing: 20,
        scale: 0.4,
      }),
    ]),
    packPieces(drawWiltedSpinach, { rx: 84, ry: 104, spacing: 60, scale: 0.9 }),
    packPieces(drawScrambledTofu, { rx: 70, ry: 90, spacing: 46, scale: 0.8 }),
    packPieces(drawDicedPepper, { rx: 88, ry: 106, spacing: 46 }),
  ]),
  packPieces(drawSpringOnionRing, { rx: 80, ry: 100, spacing: 60 }),
  scatterPieces(drawBlackPepper, { rx: 86, count: 50 }),
];

export const drawTofuScramble = () => [
  drawTable('#b4dcc8'),
  drawNapkin({ corner: 'topRight', stripeColour: '#3f8c70' }),
  drawPlate(PORCELAIN),
  drawCopies(drawToppedToast, [
    { x: -104, y: -62, angle: -14, scale: 0.98 },
    { x: 116, y: -22, angle: 14, scale: 0.98 },
  ]),
  drawRow(drawAvocadoSlice, {
    count: 6,
    from: { x: -128, y: 150, angle: -105, scale: 1.05 },
    to: { x: 30, y: 192, angle: -52 },
  }),
  scatterPieces(drawBlackPepper, { x: -55, y: 165, rx: 85, ry: 45, count: 40 }),
  drawAt({ x: 368, y: 40, angle: 5 }, drawFork),
  drawAt({ x: -385, y: -185, angle: 25 }, drawAvocadoHalf),
  drawCopies(drawSpinachLeaf, [
    { x: -415, y: 215, angle: -60 },
    { x: -385, y: 255, angle: -5 },
  ]),
];
