import { repeatDrawing } from '../canvas/layout';
import { strokePath } from '../canvas/svg';

type GrillMarks = { count: number; spacing: number; length: number };

/** Parallel char lines, centred on the origin. Clip them to the food. */
export const drawGrillMarks = ({ count, spacing, length }: GrillMarks) =>
  repeatDrawing(count, index => {
    const path = `M${-length / 2} ${(index - (count - 1) / 2) * spacing}h${length}`;
    return [
      strokePath(path, { colour: '#6b2c0a', width: 12, opacity: 0.18 }),
      strokePath(path, { colour: '#5a2408', width: 8, opacity: 0.3 }),
      strokePath(path, { colour: '#3f1806', width: 4.5, opacity: 0.45 }),
    ];
  });
