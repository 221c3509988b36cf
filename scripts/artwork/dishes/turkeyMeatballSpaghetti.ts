import { applyRelief } from '../canvas/filters';
import { drawAt, drawRing } from '../canvas/layout';
import { createLobedShape } from '../canvas/paths';
import { packPieces, randomisePose, scatterPieces } from '../canvas/scatter';
import { drawGratedParmesan } from '../ingredients/dairy';
import { drawBasilLeaf, drawBasilSprig } from '../ingredients/leaves';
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
    drawSauce(createLobedShape({ rx: 160, lobeCount: 11, lobeDepth: 0.06 }), {
      colour: '#de4a1e',
      patchColour: '#ac240e',
    }),
    packPieces(drawDicedTomato, { rx: 155, spacing: 44, scale: 0.85 }),
  ]),
  drawRing(randomisePose(drawMeatball), {
    count: 5,
    radius: 104,
    startAngle: -70,
    scale: 1.16,
  }),
  scatterPieces(drawGratedParmesan, { rx: 150, count: 170, scale: 0.8 }),
  scatterPieces(drawGratedParmesan, { rx: 62, count: 330 }),
  drawRing(randomisePose(drawBasilLeaf), {
    count: 3,
    radius: 195,
    startAngle: 20,
    scale: 0.75,
  }),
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
    scatterPieces(drawGratedParmesan, { rx: 50, count: 700 }),
  ]),
  drawAt({ x: -385, y: 228, angle: -40 }, drawBasilSprig),
];
