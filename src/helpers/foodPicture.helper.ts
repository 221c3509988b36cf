import { pictureWordsByGroup } from '../data/pictureWords';
import type { UsdaFood } from '../types/food.type';
import type { PictureWords } from '../types/picture.type';

type PictureIndex = Map<string, string>;

/** Enough to reach the dish in "Restaurant, Chinese, fried rice". */
const LEADING_SEGMENT_COUNT = 3;

/** The end of a segment that names an accompaniment: "taco with beef". */
const QUALIFIER = /(\(|\b(with|without|in|on|from)\b).*/;

/** Splits `text` into lower-case words without plural endings. */
function splitWords(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  return words.map(word => word.replace(/(o|ch|sh)es$|s$/, '$1'));
}

function buildPictureIndex(tables: PictureWords[]): PictureIndex {
  const index: PictureIndex = new Map();
  for (const table of tables) {
    for (const [picture, phrases] of Object.entries(table)) {
      for (const phrase of phrases.split(',')) {
        index.set(splitWords(phrase).join(' '), picture);
      }
    }
  }
  return index;
}

const indexCache = new Map<number, PictureIndex>();

function getPictureIndex(groupId: number): PictureIndex {
  let index = indexCache.get(groupId);
  if (!index) {
    index = buildPictureIndex(pictureWordsByGroup[groupId] ?? []);
    indexCache.set(groupId, index);
  }
  return index;
}

/** Returns the picture of the last known word or phrase: "chicken soup" is a soup. */
function findPicture(index: PictureIndex, words: string[]) {
  for (let end = words.length - 1; end >= 0; end--) {
    const phrase = words.slice(Math.max(0, end - 1), end + 1).join(' ');
    const picture = index.get(phrase) ?? index.get(words[end]);
    if (picture) return picture;
  }
  return undefined;
}

/**
 * Returns the picture for the first comma-separated segment of `food.name` that
 * has a known word, or `groupPicture` if no leading segment has one. A phrase that
 * spans the first two segments ("Muffins, English") takes precedence.
 */
export function getFoodPicture(
  food: Pick<UsdaFood, 'name' | 'groupId'>,
  groupPicture: string,
): string {
  const index = getPictureIndex(food.groupId);
  const segments = food.name
    .split(',', LEADING_SEGMENT_COUNT)
    .map(segment => splitWords(segment.replace(QUALIFIER, '')));

  let picture = index.get(segments.slice(0, 2).flat().join(' '));
  for (const words of segments) picture ??= findPicture(index, words);
  return picture ?? groupPicture;
}
