import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { icons as noto } from '@iconify-json/noto';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { foodGroups } from '../../src/data/foodGroups';
import { pictureWordsByGroup } from '../../src/data/pictureWords';
import { inRepo } from '../paths';

/** Three times the largest size at which the app shows a food picture. */
const SIZE_IN_PIXELS = 132;
const outputDirectory = inRepo('src/assets/images/foods');

async function renderEmoji(name: string) {
  if (!(name in noto.icons))
    throw new Error(`@iconify-json/noto has no icon named "${name}".`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${noto.width} ${noto.height}">${noto.icons[name].body}</svg>`;
  const png = new Resvg(svg, {
    fitTo: { mode: 'width', value: SIZE_IN_PIXELS },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
  await sharp(png)
    .webp({ quality: 90 })
    .toFile(`${outputDirectory}/${name}.webp`);
}

const names = [
  ...new Set([
    ...Object.values(pictureWordsByGroup).flat().flatMap(Object.keys),
    ...foodGroups.map(group => group.picture),
  ]),
].sort();
const entries = names.map(
  name =>
    `  ${name.includes('-') ? `'${name}'` : name}: require('./${name}.webp'),\n`,
);

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  `${outputDirectory}/index.ts`,
  `// Written by \`npm run draw:foods\` from Google's Noto emoji (Apache-2.0).
export const foodImages: Record<string, number> = {\n${entries.join('')}};\n`,
);
Promise.all(names.map(renderEmoji)).then(() =>
  console.log(`Rendered ${names.length} food pictures.`),
);
