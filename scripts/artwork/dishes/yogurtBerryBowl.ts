import { createSpiral } from '../canvas/curves';
import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { packPieces, scatterPieces } from '../canvas/scatter';
import {
  drawBlueberry,
  drawRaspberry,
  drawStrawberryHalf,
} from '../ingredients/berries';
import { drawYogurt } from '../ingredients/dairy';
import { drawToastedOat } from '../ingredients/grains';
import { drawMintSprig } from '../ingredients/leaves';
import { drawAlmond } from '../ingredients/nutsAndSeeds';
import { drawDip, drawDrizzle } from '../ingredients/sauces';
import { drawCinnamon } from '../ingredients/seasonings';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawSpoon } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const HONEY_COLOUR = '#f0ae2a';

const drawHoneySpiral = () =>
  drawDrizzle(createSpiral({ startRadius: 6, endRadius: 98, turnCount: 2.4 }), {
    colour: HONEY_COLOUR,
    width: 15,
  });

const drawFood = () => [
  drawYogurt({ radius: CONTENTS_RADIUS }),
  drawAt({ x: -92, y: -52 }, drawHoneySpiral),
  scatterPieces(drawCinnamon, {
    x: -80,
    y: 100,
    rx: 130,
    ry: 60,
    count: 160,
    scale: 0.6,
  }),
  applyRelief({ height: 4 }, [
    scatterPieces(drawToastedOat, {
      x: -30,
      y: 170,
      rx: 115,
      ry: 66,
      count: 300,
    }),
    packPieces(drawAlmond, {
      x: -150,
      y: 112,
      rx: 52,
      spacing: 29,
      scale: 1.15,
    }),
    drawRow(drawStrawberryHalf, {
      count: 5,
      from: { x: -50, y: -190, angle: 160, scale: 1.15 },
      to: { x: 158, y: -112, angle: 215, scale: 1.25 },
    }),
    packPieces(drawBlueberry, {
      x: 145,
      y: 0,
      rx: 90,
      ry: 66,
      spacing: 29,
      scale: 1.1,
    }),
    packPieces(drawRaspberry, {
      x: 122,
      y: 126,
      rx: 68,
      ry: 60,
      spacing: 44,
      scale: 1.1,
    }),
  ]),
  drawAt({ x: 48, y: 42, angle: 165, scale: 1.25 }, drawMintSprig),
];

export const drawYogurtBerryBowl = () => [
  drawTable('#d6c8e8'),
  drawNapkin({ corner: 'topLeft', stripeColour: '#8470b4' }),
  drawBowl('#7c9cd0', drawFood()),
  drawRamekin({ x: 375, y: -215 }, drawDip(HONEY_COLOUR)),
  drawAt({ x: 365, y: 85, angle: 7 }, drawSpoon),
  drawCopies(drawBlueberry, [
    { x: -352, y: 195 },
    { x: -310, y: 245 },
  ]),
  drawAt({ x: -395, y: 250 }, drawRaspberry),
];
