import { plural, singular } from 'pluralize';
import { otherNames } from '../../data/otherNames';
import type { WordIndex } from '../../types/search.type';
import { splitWords } from './words.helper';

/** Another way to write the typed words from `from` up to `to`. An entry must have all its phrases, whole. */
export interface WordForm {
  from: number;
  to: number;
  phrases: string[][];
  /** Set when the form is a different name, which the user should be told of. */
  otherName?: string;
}

type Spelling = Pick<WordForm, 'phrases' | 'otherName'>;

const LONGEST_NAME = 3;
const SHORTEST_WORD = 3;

/** A word, its singular and its plural. A bare "s" is tried too, for those that the library gets wrong. */
function inflections(word: string): string[] {
  const others = [
    singular(word),
    plural(word),
    word.endsWith('s') ? word.slice(0, -1) : `${word}s`,
  ];
  return [
    ...new Set([
      word,
      ...others.filter(
        other => Math.min(other.length, word.length) >= SHORTEST_WORD,
      ),
    ]),
  ];
}

const inflectLast = (words: string[]) =>
  inflections(words[words.length - 1]).map(last => [
    ...words.slice(0, -1),
    last,
  ]);

/** By name without its spaces, so that "beet root" and "beetroot" are one. */
const usdaNamesOf = new Map(
  Object.entries(otherNames).flatMap(([names, usdaNames]) =>
    names
      .split(', ')
      .map(name => [name.replace(/ /g, ''), usdaNames.split(', ')] as const),
  ),
);

function spellingsOfName(usdaName: string): Spelling[] {
  const otherName = usdaName.replace(/ \+/g, '');
  const words = splitWords(otherName);
  return inflectLast(words).flatMap(phrase => {
    if (otherName !== usdaName)
      return [{ otherName, phrases: phrase.map(word => [word]) }];
    // USDA usually puts the noun first: "Beans, kidney".
    const inverted = [...phrase.slice(-1), ...phrase.slice(0, -1)];
    return (phrase.length > 1 ? [phrase, inverted] : [phrase]).map(order => ({
      otherName,
      phrases: [order],
    }));
  });
}

/** "lowfat" as "low fat". Halves of a real word must stand together, or buttermilk would bring butter with milk. */
function splits(word: string, isRealWord: boolean): Spelling[] {
  return Array.from(word.slice(1), (_, at) => {
    const halves = [word.slice(0, at + 1), word.slice(at + 1)];
    const together =
      isRealWord || halves.some(half => half.length < SHORTEST_WORD);
    return { phrases: together ? [halves] : halves.map(half => [half]) };
  });
}

/** The typed words as whole words: singular, plural, joined, split, and under USDA's names. Only forms that the index could match. */
export function wordForms(index: WordIndex, words: string[]): WordForm[] {
  const known = (word: string) => index.wordIds.has(word);
  const forms: WordForm[] = [];
  for (let from = 0; from < words.length; from++) {
    for (
      let to = from + 1;
      to <= Math.min(words.length, from + LONGEST_NAME);
      to++
    ) {
      const joined = words.slice(from, to).join('');
      // Numbers are neither joined nor split: "1 2" is not 12.
      const hasDigits = /\d/.test(joined);
      if (hasDigits && to > from + 1) continue;
      const inflected = inflections(joined);
      const spellings: Spelling[] = inflected.flatMap(word => [
        { phrases: [[word]] },
        ...(to === from + 1 && !hasDigits
          ? splits(word, inflected.some(known))
          : []),
        ...(usdaNamesOf.get(word)?.flatMap(spellingsOfName) ?? []),
      ]);
      for (const spelling of spellings) {
        if (spelling.phrases.every(phrase => phrase.every(known)))
          forms.push({ from, to, ...spelling });
      }
    }
  }
  return forms;
}
