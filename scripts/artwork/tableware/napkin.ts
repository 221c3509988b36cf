import { drawSoftSpot } from '../canvas/gradients';
import { drawAt, drawCopies, repeatDrawing } from '../canvas/layout';
import { drawContactShadow, SHADOW_COLOUR, WHITE } from '../canvas/lighting';
import { getRandom } from '../canvas/random';
import { clipToPath, fillPath, strokePath } from '../canvas/svg';

const CLOTH_PATH =
  'M-170 -220Q0 -228 170 -218Q176 0 168 220Q0 214 -172 222Q-164 0 -170 -220Z';
const STRIPES = [
  { x: -138, width: 3 },
  { x: -126, width: 3 },
  { x: -104, width: 11 },
];

const drawWeave = () => [
  repeatDrawing(110, index =>
    strokePath(`M-180 ${index * 4 - 220}h360`, {
      colour: SHADOW_COLOUR,
      width: 1,
      opacity: getRandom(0.01, 0.06),
    }),
  ),
  repeatDrawing(88, index =>
    strokePath(`M${index * 4 - 176} -230v460`, {
      colour: WHITE,
      width: 1,
      opacity: getRandom(0.05, 0.22),
    }),
  ),
];

const drawCrease = () => [
  drawSoftSpot({ rx: 300, ry: 16, colour: SHADOW_COLOUR, opacity: 0.07 }),
  drawSoftSpot({ y: -18, rx: 300, ry: 14, colour: WHITE, opacity: 0.45 }),
];

/** Each transform leaves the striped edge clear of a centred plate. */
const CORNER_TRANSFORMS = {
  topLeft: { x: -275, y: -130, angle: 14 },
  topRight: { x: 290, y: -110, angle: 195 },
  bottomLeft: { x: -285, y: 130, angle: -15 },
  bottomRight: { x: 300, y: 110, angle: 166 },
};

type Napkin = { corner: keyof typeof CORNER_TRANSFORMS; stripeColour: string };

export const drawNapkin = ({ corner, stripeColour }: Napkin) =>
  drawAt(CORNER_TRANSFORMS[corner], () => [
    drawContactShadow(CLOTH_PATH),
    fillPath(CLOTH_PATH, '#f8f4ea'),
    clipToPath(CLOTH_PATH, [
      STRIPES.map(({ x, width }) =>
        strokePath(`M${x} -230q6 230 -2 460`, {
          colour: stripeColour,
          width,
          opacity: 0.75,
        }),
      ),
      drawWeave(),
      drawCopies(drawCrease, [
        { y: 50, angle: -9 },
        { x: -60, angle: -88 },
      ]),
    ]),
  ]);
