import { drawRow } from '../canvas/layout';
import { createArc, createEllipse } from '../canvas/paths';
import { getRandom, pickRandom } from '../canvas/random';
import { drawDome, drawStrand } from '../canvas/solids';
import { fillPath, strokePath } from '../canvas/svg';

export function drawSpringOnionRing() {
  const path = createEllipse({ rx: getRandom(8, 11), ry: 6.5 });
  return [
    fillPath(path, '#e6f4c0', { opacity: 0.75 }),
    drawStrand(path, {
      colour: pickRandom(['#3f9a30', '#62b53c', '#9bd060']),
      width: 3.8,
    }),
  ];
}

export function drawRedOnionSlice() {
  const radius = getRandom(30, 42);
  const arc = { startAngle: 0, sweep: getRandom(150, 250) };
  return [
    drawStrand(createArc({ ...arc, radius }), { colour: '#9a2f74', width: 7 }),
    strokePath(createArc({ ...arc, radius: radius - 2 }), {
      colour: '#f6dcec',
      width: 3.2,
    }),
  ];
}

export function drawGrilledOnion() {
  const drawLayer = () => [
    drawStrand('M0 -26Q9 0 0 26', { colour: '#86285f', width: 8 }),
    strokePath('M-2 -24Q7 0 -2 24', { colour: '#efd0de', width: 3 }),
  ];
  return drawRow(drawLayer, {
    count: 3,
    from: { x: 4 },
    to: { x: -10, scale: 0.85 },
  });
}

export const drawGarlicClove = () =>
  drawDome('M-32 -14Q-18 -6 2 -14C34 -22 40 18 6 20C-16 20 -26 4 -32 -14Z', {
    colour: '#f8efdc',
    markings: strokePath('M-28 -10Q0 10 30 -4M-26 -6Q-4 20 26 10', {
      colour: '#d3b2a8',
      width: 1.3,
    }),
  });
