import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { cookbook } from '../../src/data/cookbook';

const IMAGE_DIRECTORY = join(__dirname, '../../src/assets/images/recipes');
const MAX_TOTAL_BYTES = 2_500_000;

const fileNames = cookbook.recipes.map(recipe => `${recipe.imageAsset}.webp`);
const readImage = fileName => readFileSync(join(IMAGE_DIRECTORY, fileName));

test('the directory holds exactly one image per recipe', () => {
  const actualFileNames = readdirSync(IMAGE_DIRECTORY).filter(
    name => name !== 'index.ts',
  );
  expect(actualFileNames.toSorted()).toEqual(fileNames.toSorted());
});

test('the image index requires every image', () => {
  const indexSource = readFileSync(join(IMAGE_DIRECTORY, 'index.ts'), 'utf8');
  expect(
    fileNames.filter(name => !indexSource.includes(`'./${name}'`)),
  ).toEqual([]);
});

test.each(fileNames)(
  '%s is a WebP with the 3:2 ratio of the hero image',
  async fileName => {
    const { format, width, height } = await sharp(
      readImage(fileName),
    ).metadata();
    expect({ format, ratio: width / height }).toEqual({
      format: 'webp',
      ratio: 1.5,
    });
  },
);

test('the images total at most 2.5 MB', () => {
  const totalBytes = Buffer.concat(fileNames.map(readImage)).length;
  expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
