import { applyBumpMap, applyRelief } from '../canvas/filters';
import { drawRow } from '../canvas/layout';
import { createRoundedPolygon } from '../canvas/paths';
import { getJitter, pickRandom } from '../canvas/random';
import { drawDome } from '../canvas/solids';
import { strokePath } from '../canvas/svg';

export function drawBeefStrip() {
  const path = createRoundedPolygon(
    [
      [-58, -14 + getJitter(8)],
      [-8, -27 + getJitter(7)],
      [60, -18 + getJitter(8)],
      [54, 19 + getJitter(6)],
      [2, 14 + getJitter(7)],
      [-54, 24 + getJitter(6)],
    ],
    0.32,
  );
  const drawFibre = () =>
    strokePath(`M0 -28q${getJitter(8)} 26 10 56`, {
      colour: '#3a1608',
      width: 1.8,
      opacity: 0.35,
    });
  return applyRelief({ height: 4.5 }, [
    applyBumpMap({ bumpSize: 18, depth: 3.5, gloss: 0.9 }, [
      drawDome(path, {
        colour: pickRandom(['#9c5428', '#ae6634', '#8a4420']),
        markings: [
          drawRow(drawFibre, { count: 9, from: { x: -54 }, to: { x: 44 } }),
          strokePath(path, { colour: '#451a0a', width: 9, opacity: 0.5 }),
        ],
      }),
    ]),
  ]);
}
