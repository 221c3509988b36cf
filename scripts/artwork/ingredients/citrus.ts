import { createLinearGradient } from '../canvas/gradients';
import { drawRing } from '../canvas/layout';
import { WHITE } from '../canvas/lighting';
import { createCircle, createRoundedPolygon } from '../canvas/paths';
import { drawSlab } from '../canvas/solids';
import { fillPath, strokePath, type PathData } from '../canvas/svg';

type CitrusPalette = {
  peel: string;
  peelShade: string;
  pith: string;
  pulp: string[];
};

const LEMON: CitrusPalette = {
  peel: '#f6cf2a',
  peelShade: '#d3a416',
  pith: '#fffbe2',
  pulp: ['#fdf0a0', '#f8d846'],
};
const LIME: CitrusPalette = {
  peel: '#4f9e2a',
  peelShade: '#357a1c',
  pith: '#f1f8d4',
  pulp: ['#d9ec94', '#a6d04c'],
};

function drawCitrusFace({ pith, pulp }: CitrusPalette) {
  const drawSegment = () => [
    fillPath(
      createRoundedPolygon(
        [
          [2, 0],
          [34, -10],
          [37, 0],
          [34, 10],
        ],
        0.2,
      ),
      createLinearGradient(pulp, 'horizontal'),
    ),
    strokePath('M15 -1l10 -2M20 3l10 2', {
      colour: WHITE,
      width: 1.1,
      opacity: 0.5,
    }),
  ];
  return [
    fillPath(createCircle(39), pith),
    drawRing(drawSegment, { count: 10, startAngle: 18 }),
  ];
}

const drawCitrusPiece = (path: PathData, palette: CitrusPalette) =>
  drawSlab(path, {
    colour: palette.peel,
    sideColour: palette.peelShade,
    height: 3.5,
    markings: drawCitrusFace(palette),
  });

const WEDGE_PATH = 'M-44 0Q0 -9 44 0A44 44 0 0 1 -44 0Z';

export const drawLemonSlice = () => drawCitrusPiece(createCircle(44), LEMON);
export const drawLemonWedge = () => drawCitrusPiece(WEDGE_PATH, LEMON);
export const drawLimeSlice = () => drawCitrusPiece(createCircle(44), LIME);
export const drawLimeWedge = () => drawCitrusPiece(WEDGE_PATH, LIME);
