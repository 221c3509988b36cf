import { applyRelief } from '../canvas/filters';
import { drawAt, drawCopies, drawRow } from '../canvas/layout';
import { createCircle, createEllipse } from '../canvas/paths';
import { packPieces, scatterPieces } from '../canvas/scatter';
import { fillPath } from '../canvas/svg';
import { drawSpringOnionRing } from '../ingredients/alliums';
import { drawNoodleNest } from '../ingredients/noodles';
import { drawSesameSeed } from '../ingredients/nutsAndSeeds';
import { drawEdamameBean } from '../ingredients/pulses';
import { drawCarrotMatchstick } from '../ingredients/rootVegetables';
import {
  drawCabbageShred,
  drawCucumberSlice,
  drawRadishSlice,
} from '../ingredients/saladVegetables';
import { drawDip } from '../ingredients/sauces';
import { CONTENTS_RADIUS, drawBowl, drawRamekin } from '../tableware/crockery';
import { drawChopsticks } from '../tableware/cutlery';
import { drawNapkin } from '../tableware/napkin';
import { drawTable } from '../tableware/table';

const EDAMAME_AREA = { x: 126, y: 116, rx: 108, ry: 100 };

const drawSoba = () =>
  drawNoodleNest({
    radius: 190,
    width: 7,
    colours: ['#cca672', '#bd9460', '#dab886'],
    baseColour: '#7c5e40',
  });

const drawFood = () => [
  fillPath(createCircle(CONTENTS_RADIUS), '#8f7150'),
  drawCopies(drawSoba, [
    { x: 60, y: 40, scale: 1.15 },
    { x: -76, y: -56, scale: 1.1 },
  ]),
  applyRelief(
    { height: 5 },
    scatterPieces(drawCabbageShred, {
      x: 105,
      y: -180,
      rx: 66,
      ry: 56,
      count: 90,
    }),
  ),
  applyRelief(
    { height: 5 },
    scatterPieces(drawCarrotMatchstick, {
      x: 196,
      y: -56,
      rx: 52,
      ry: 60,
      count: 110,
    }),
  ),
  applyRelief({ height: 5 }, [
    fillPath(createEllipse(EDAMAME_AREA), '#3d7420'),
    [27, 40].map(spacing =>
      packPieces(drawEdamameBean, { ...EDAMAME_AREA, spacing, scale: 1.15 }),
    ),
  ]),
  drawRow(drawCucumberSlice, {
    count: 5,
    from: { x: -168, y: 140, scale: 1.3 },
    to: { x: -4, y: 208, angle: 90 },
  }),
  drawRow(drawRadishSlice, {
    count: 4,
    from: { x: -108, y: 100, scale: 1.25 },
    to: { x: 4, y: 140 },
  }),
  packPieces(drawSpringOnionRing, {
    x: -60,
    y: -60,
    rx: 80,
    spacing: 38,
    scale: 1.2,
  }),
  scatterPieces(drawSesameSeed, { rx: 210, count: 190 }),
];

export const drawEdamameSobaBowl = () => [
  drawTable('#e9d2dc'),
  drawNapkin({ corner: 'bottomLeft', stripeColour: '#7c3a78' }),
  drawBowl('#33363f', drawFood()),
  drawAt({ x: 368, y: 30, angle: 7 }, drawChopsticks),
  drawRamekin({ x: -378, y: -205 }, [
    drawDip('#d2a468'),
    scatterPieces(drawSesameSeed, { rx: 32, count: 30 }),
  ]),
];
