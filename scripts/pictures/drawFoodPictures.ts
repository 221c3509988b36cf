import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { icons as noto } from '@iconify-json/noto';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { foodGroups } from '../../src/data/foodGroups';
import { pictureWords } from '../../src/data/pictureWords';
import { inRepo } from '../paths';

/** Three times the largest size at which the app shows a food picture. */
const PIXELS = 132;
const folder = inRepo('src/assets/images/foods');

async function draw(name: string) {
  if (!(name in noto.icons))
    throw new Error(`Noto has no emoji called "${name}".`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${noto.width} ${noto.height}">${noto.icons[name].body}</svg>`;
  const png = new Resvg(svg, {
    fitTo: { mode: 'width', value: PIXELS },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
  await sharp(png).webp({ quality: 90 }).toFile(`${folder}/${name}.webp`);
}

const names = [
  ...new Set([
    ...Object.keys(pictureWords),
    ...foodGroups.map(group => group.picture),
  ]),
].sort();
const entries = names.map(
  name =>
    `  ${name.includes('-') ? `'${name}'` : name}: require('./${name}.webp'),\n`,
);

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });
writeFileSync(
  `${folder}/index.ts`,
  `// Written by \`npm run draw:foods\` from Google's Noto emoji (Apache-2.0).
export const foodImages: Record<string, number> = {\n${entries.join('')}};\n`,
);
Promise.all(names.map(draw)).then(() =>
  console.log(`Drew ${names.length} food pictures.`),
);
