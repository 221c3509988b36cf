import { plural, singular } from 'pluralize';
import { otherNames } from '../../data/otherNames';
import type { WordIndex } from '../../types/search.type';
import { splitWords } from './words.helper';

/** An alternative to the typed words from position `from` up to `to`. An entry matches if it has all of `phrases`. */
export interface WordForm {
  from: number;
  to: number;
  phrases: string[][];
  /** For a synonym, the text to show the user. */
  otherName?: string;
}

type Spelling = Pick<WordForm, 'phrases' | 'otherName'>;

const MAX_JOINED_WORD_COUNT = 3;
const MIN_WORD_LENGTH = 3;

/** `word`, its singular and its plural. Toggling a final "s" covers the words that pluralize gets wrong. */
function listInflections(word: string): string[] {
  if (word.length < MIN_WORD_LENGTH) return [word];
  const inflections = [
    word,
    singular(word),
    plural(word),
    word.endsWith('s') ? word.slice(0, -1) : `${word}s`,
  ];
  return [...new Set(inflections)].filter(
    inflection => inflection.length >= MIN_WORD_LENGTH,
  );
}

const inflectLastWord = (words: string[]) =>
  listInflections(words[words.length - 1]).map(lastWord => [
    ...words.slice(0, -1),
    lastWord,
  ]);

/** Keyed without spaces, so that "beet root" and "beetroot" share an entry. */
const usdaNamesBySynonym = new Map(
  Object.entries(otherNames).flatMap(([synonyms, usdaNames]) =>
    synonyms
      .split(', ')
      .map(name => [name.replace(/ /g, ''), usdaNames.split(', ')] as const),
  ),
);

function listNameSpellings(usdaName: string): Spelling[] {
  const otherName = usdaName.replace(/ \+/g, '');
  const allowsAnyOrder = otherName !== usdaName;
  return inflectLastWord(splitWords(otherName)).flatMap(phrase => {
    if (allowsAnyOrder || phrase.length === 1)
      return [{ otherName, phrases: phrase.map(word => [word]) }];
    // USDA usually puts the noun first: "Beans, kidney".
    const nounFirst = [...phrase.slice(-1), ...phrase.slice(0, -1)];
    return [
      { otherName, phrases: [phrase] },
      { otherName, phrases: [nounFirst] },
    ];
  });
}

/** Splits "lowfat" into "low fat". The parts of an indexed word must be adjacent, or "buttermilk" would match any butter with milk. */
function listSplitSpellings(
  index: WordIndex,
  word: string,
  isIndexed: boolean,
): Spelling[] {
  const spellings: Spelling[] = [];
  for (let offset = 1; offset < word.length; offset++) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (!parts.every(part => index.wordIds.has(part))) continue;
    const mustBeAdjacent =
      isIndexed || parts.some(part => part.length < MIN_WORD_LENGTH);
    spellings.push({
      phrases: mustBeAdjacent ? [parts] : parts.map(part => [part]),
    });
  }
  return spellings;
}

/** The spellings in `index` of consecutive typed `words`. */
function listSpellings(index: WordIndex, words: string[]): Spelling[] {
  const isIndexed = (word: string) => index.wordIds.has(word);
  const joinedWord = words.join('');
  // Numbers are neither joined nor split: "1 2" is not 12.
  const hasDigits = /\d/.test(joinedWord);
  if (hasDigits && words.length > 1) return [];
  const canSplit = !hasDigits && words.length === 1;

  const inflections = listInflections(joinedWord);
  return inflections
    .flatMap((word): Spelling[] => [
      { phrases: [[word]] },
      ...(canSplit
        ? listSplitSpellings(index, word, inflections.some(isIndexed))
        : []),
      ...(usdaNamesBySynonym.get(word) ?? []).flatMap(listNameSpellings),
    ])
    .filter(({ phrases }) => phrases.every(phrase => phrase.every(isIndexed)));
}

/** The singular, plural, joined, split and synonym forms of `words` that occur in `index`. */
export function listWordForms(index: WordIndex, words: string[]): WordForm[] {
  const forms: WordForm[] = [];
  for (let from = 0; from < words.length; from++) {
    const maxTo = Math.min(words.length, from + MAX_JOINED_WORD_COUNT);
    for (let to = from + 1; to <= maxTo; to++) {
      for (const spelling of listSpellings(index, words.slice(from, to)))
        forms.push({ from, to, ...spelling });
    }
  }
  return forms;
}
