import { createSpiral } from '../canvas/curves';
import { applyRelief } from '../canvas/filters';
import { drawAt, drawRow } from '../canvas/layout';
import { createCircle } from '../canvas/paths';
import { cycleDrawers, packPieces, scatterPieces } from '../canvas/scatter';
import { fillPath } from '../canvas/svg';
import { drawBananaSlice } from '../ingredients/fruit';
import { drawOat } from '../ingredients/grains';
import { drawChiaSeed, drawPeanut } from '../ingredients/nutsAndSeeds';
import { drawDip, drawDrizzle } from '../ingredients/sauces';
import { drawCinnamon } from '../ingredients/seasonings';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawSpoon } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const PEANUT_BUTTER_COLOUR = '#c4802f';

const drawPeanutButterDrizzle = () =>
  drawDrizzle(
    createSpiral({ startRadius: 10, endRadius: 100, turnCount: 2.2 }),
    {
      colour: PEANUT_BUTTER_COLOUR,
      width: 30,
    },
  );

const drawFood = () => [
  fillPath(createCircle(CONTENTS_RADIUS), '#e6cfa4'),
  scatterPieces(drawOat, { rx: CONTENTS_RADIUS, count: 760, scale: 1.25 }),
  scatterPieces(drawChiaSeed, { rx: CONTENTS_RADIUS, count: 380 }),
  drawAt({ x: 104, y: -12, angle: 40, scale: 1.2 }, drawPeanutButterDrizzle),
  applyRelief({ height: 4 }, [
    drawRow(drawBananaSlice, {
      count: 4,
      from: { x: -192, y: 10, scale: 1.25 },
      to: { x: -82, y: -176, angle: 90 },
    }),
    drawRow(drawBananaSlice, {
      count: 5,
      from: { x: -146, y: 112, scale: 1.25 },
      to: { x: 6, y: -166, angle: 140 },
    }),
    packPieces(drawPeanut, {
      x: 34,
      y: 172,
      rx: 120,
      ry: 58,
      spacing: 18,
      scale: 1.4,
    }),
  ]),
  scatterPieces(drawCinnamon, {
    x: -90,
    y: -50,
    rx: 80,
    ry: 120,
    count: 200,
    scale: 0.6,
  }),
];

export const drawPeanutOvernightOats = () => [
  drawTable('#b7c4ea'),
  drawNapkin({ corner: 'bottomRight', stripeColour: '#4c5fa8' }),
  drawBowl('#3d4f94', drawFood()),
  drawAt({ x: 370, y: 20, angle: -6 }, drawSpoon),
  drawRamekin({ x: -378, y: -195 }, drawDip(PEANUT_BUTTER_COLOUR)),
  packPieces(cycleDrawers(drawPeanut, drawOat), {
    x: -372,
    y: 210,
    rx: 62,
    spacing: 36,
    scale: 1.3,
  }),
];
