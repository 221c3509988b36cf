import { createSpiral, createStrokeOutline } from '../canvas/curves';
import { applyRelief } from '../canvas/filters';
import { interpolateNumber } from '../canvas/geometry';
import { drawSoftSpot } from '../canvas/gradients';
import { drawCopies } from '../canvas/layout';
import { WHITE } from '../canvas/lighting';
import { createArc } from '../canvas/paths';
import { drawDome } from '../canvas/solids';
import { strokePath } from '../canvas/svg';

const BODY_CURVE = createSpiral({
  startRadius: 27,
  endRadius: 36,
  turnCount: 0.7,
});
const SEGMENT_ANGLES = [28, 62, 96, 130, 162, 192, 220];

/** Rounded at the head end (`progress` 0) and tapering towards the tail. */
const getBodyWidth = (progress: number) =>
  interpolateNumber(40, 13, progress ** 1.4) *
  Math.sqrt(Math.min(1, progress * 11));

function drawTail() {
  const drawFin = () =>
    drawDome('M-3 -4Q14 -12 30 0Q14 10 -3 4Z', { colour: '#ea4a26' });
  const [x, y] = BODY_CURVE(0.98);
  return drawCopies(drawFin, [
    { x, y, angle: -38 },
    { x, y, angle: 4 },
  ]);
}

const drawSegment = () => [
  drawSoftSpot({
    x: 42,
    y: -8,
    rx: 24,
    ry: 11,
    colour: '#e23e18',
    opacity: 0.9,
  }),
  strokePath('M10 0Q32 7 56 0', {
    colour: '#fff0e4',
    width: 2.2,
    opacity: 0.9,
  }),
];

export function drawPrawn() {
  const path = createStrokeOutline(BODY_CURVE, getBodyWidth);
  return applyRelief({ height: 3.5 }, [
    drawTail(),
    drawDome(path, {
      colour: '#f97c48',
      markings: [
        drawSoftSpot({ rx: 40, colour: '#fff2e6' }),
        drawCopies(
          drawSegment,
          SEGMENT_ANGLES.map(angle => ({ angle })),
        ),
      ],
    }),
    strokePath(createArc({ radius: 35, startAngle: 50, sweep: 90 }), {
      colour: WHITE,
      width: 2.5,
      opacity: 0.45,
    }),
  ]);
}
