import type { WordIndex } from '../../types/search.type';
import {
  fullSet,
  intersection,
  isEmpty,
  toFlags,
  union,
  type EntrySet,
} from './entrySet.helper';
import { wordForms, type WordForm } from './wordForms.helper';
import {
  findEntriesWithSubstring,
  findEntriesWithPhrase,
} from './wordIndex.helper';
import { typedWords } from './words.helper';

const entriesWithForm = (index: WordIndex, form: WordForm) =>
  form.phrases
    .map(phrase => findEntriesWithPhrase(index, phrase))
    .reduce(intersection);

/** The entries that have every word: as typed, anywhere in a word, or whole in another form. */
export function findEntries(index: WordIndex, words: string[]): EntrySet {
  const forms = wordForms(index, words);
  // A form may cover several words, so `upTo[n]` keeps the entries that have the first n.
  const upTo = [fullSet(index.size)];
  words.forEach((word, at) => {
    const asTyped = intersection(
      upTo[at],
      findEntriesWithSubstring(index, word),
    );
    const otherwise = forms
      .filter(form => form.to === at + 1)
      .map(form => intersection(upTo[form.from], entriesWithForm(index, form)));
    upTo.push(otherwise.reduce(union, asTyped));
  });
  return upTo[words.length];
}

/** Flags each entry that a search finds. */
export const matchEntries = (index: WordIndex, text: string) =>
  toFlags(findEntries(index, typedWords(text)), index.size);

/** The other names that gave a search some of its results: "shrimp" for "prawns". */
export function otherNamesSearched(index: WordIndex, text: string): string[] {
  const words = typedWords(text);
  const named = wordForms(index, words).filter(form => form.otherName);
  if (named.length === 0) return [];
  const found = findEntries(index, words);
  const fruitful = named.filter(
    form => !isEmpty(intersection(found, entriesWithForm(index, form))),
  );
  return [...new Set(fruitful.flatMap(form => form.otherName ?? []))];
}
