// Usage: npm run draw:recipes [-- image-name ...]
// Without arguments, draws the picture of every recipe.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { inRepo } from '../paths';
import { seedRandom } from './canvas/random';
import { createSvgDocument } from './canvas/svg';
import { dishDrawers } from './dishes';

const OUTPUT_DIRECTORY = inRepo('src/assets/images/recipes');
const WEBP_QUALITY = 88;
const allImageNames = Object.keys(dishDrawers).sort();

async function writeImage(imageName: string) {
  seedRandom(imageName);
  const svg = createSvgDocument(dishDrawers[imageName]);
  const { pixels, width, height } = new Resvg(svg, {
    font: { loadSystemFonts: false },
  }).render();
  await sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: WEBP_QUALITY, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${imageName}.webp`));
}

function writeIndex() {
  const entries = allImageNames.map(
    name => `  '${name}': require('./${name}.webp'),\n`,
  );
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'index.ts'),
    `// Written by \`npm run draw:recipes\`.
export const recipeImages: Record<string, number> = {\n${entries.join('')}};\n`,
  );
}

async function writeImages(imageNames: string[]) {
  const unknownName = imageNames.find(name => !allImageNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown image name "${unknownName}". Expected one of: ${allImageNames.join(', ')}.`,
    );
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const imageName of imageNames) {
    await writeImage(imageName);
    console.log(`Wrote ${imageName}.webp`);
  }
  writeIndex();
}

const requestedNames = process.argv.slice(2);
writeImages(requestedNames.length > 0 ? requestedNames : allImageNames);
