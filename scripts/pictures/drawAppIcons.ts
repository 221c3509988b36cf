import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { palette } from '../../src/constants/palette';
import { inRepo } from '../paths';

const EGG =
  'M0-330C140-330 255-100 255 70S140 330 0 330-255 240-255 70-140-330 0-330Z';

/** The mark: an egg that holds three bars, longest first, like the ranked list. */
function mark(scale: number, topBar = 'none') {
  const bar = (row: number, fill: string) =>
    `<rect x="-150" y="${-85 + row * 100}" width="${300 - row * 80}" height="66" rx="33" fill="${fill}"/>`;
  return `<g transform="scale(${scale})">
    <mask id="bars"><path d="${EGG}" fill="white"/>${[0, 1, 2].map(row => bar(row, 'black')).join('')}</mask>
    <path d="${EGG}" fill="${palette.card}" mask="url(#bars)"/>${bar(0, topBar)}
  </g>`;
}

function draw(file: string, pixels: number, body: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${body}</svg>`;
  writeFileSync(
    inRepo(file),
    new Resvg(svg, { fitTo: { mode: 'width', value: pixels } })
      .render()
      .asPng(),
  );
}

const square = `<rect x="-512" y="-512" width="1024" height="1024" fill="${palette.brand}"/>`;
const badge = `<circle r="512" fill="${palette.brand}"/>${mark(1, palette.darkNumber)}`;

draw('assets/icons/icon.png', 1024, square + mark(1.1, palette.darkNumber));
// Android may crop an adaptive icon to the middle 61%.
draw(
  'assets/icons/adaptive-foreground.png',
  1024,
  mark(0.72, palette.darkNumber),
);
draw('assets/icons/adaptive-monochrome.png', 1024, mark(0.72));
draw('assets/icons/launch.png', 1024, badge);
draw('dev/public/favicon.png', 64, badge);
