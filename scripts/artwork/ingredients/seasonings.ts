import { applyBumpMap } from '../canvas/filters';
import { createBlob, createCircle } from '../canvas/paths';
import { getRandom, pickRandom } from '../canvas/random';
import { scatterPieces } from '../canvas/scatter';
import { drawDome } from '../canvas/solids';
import { fillPath } from '../canvas/svg';

const drawGranule = (colours: string[]) =>
  fillPath(
    createBlob({ rx: getRandom(0.8, 2), roughness: 0.4, vertexCount: 5 }),
    pickRandom(colours),
    { opacity: 0.85 },
  );

export const drawBlackPepper = () => drawGranule(['#2a1d14', '#4a3524']);

export const drawPaprika = () => drawGranule(['#c8321a', '#dd5420', '#a82410']);

export const drawCinnamon = () => drawGranule(['#a5622c', '#bd7c40']);

export const drawChoppedHerb = () =>
  fillPath(
    createBlob({ rx: 4.2, ry: 2.4, roughness: 0.45, vertexCount: 6 }),
    pickRandom(['#2f7a2c', '#46933a', '#2a6226']),
  );

/** Ground paprika, sized to fill a ramekin. */
export const drawPaprikaHeap = () => [
  applyBumpMap(
    { bumpSize: 14, depth: 3 },
    drawDome(createCircle(54), { colour: '#c43c1a' }),
  ),
  scatterPieces(drawPaprika, { rx: 50, count: 500, scale: 0.7 }),
];
