import type { WordIndex } from '../../types/search.type';
import {
  fullSet,
  intersection,
  isEmpty,
  listEntries,
  union,
} from './entrySet.helper';
import { listWordForms, type WordForm } from './wordForms.helper';
import {
  findEntriesWithPhrase,
  findEntriesWithSubstring,
} from './wordIndex.helper';
import { parseSearchWords } from './words.helper';

export interface WordSearchResult {
  words: string[];
  forms: WordForm[];
  /** The matching entries, in ascending order. */
  entries: number[];
  /** The synonyms that occur in a matching entry: "shrimp" for "prawns". */
  otherNames: string[];
}

/** Finds the entries that have every word of `text`: as a substring, or as a whole word in another form. */
export function searchEntries(
  index: WordIndex,
  text: string,
): WordSearchResult {
  const words = parseSearchWords(text);
  const forms = listWordForms(index, words).map(form => ({
    ...form,
    matches: form.phrases
      .map(phrase => findEntriesWithPhrase(index, phrase))
      .reduce(intersection),
  }));

  // A form can span several words, so `prefixMatches[n]` keeps the entries that match the first n words.
  const prefixMatches = [fullSet(index.size)];
  words.forEach((word, position) => {
    const literalMatches = intersection(
      prefixMatches[position],
      findEntriesWithSubstring(index, word),
    );
    const formMatches = forms
      .filter(form => form.to === position + 1)
      .map(form => intersection(prefixMatches[form.from], form.matches));
    prefixMatches.push(formMatches.reduce(union, literalMatches));
  });

  const matches = prefixMatches[words.length];
  const otherNames = forms
    .filter(
      form => form.otherName && !isEmpty(intersection(matches, form.matches)),
    )
    .flatMap(form => form.otherName ?? []);
  return {
    words,
    forms,
    entries: listEntries(matches, index.size),
    otherNames: [...new Set(otherNames)],
  };
}
