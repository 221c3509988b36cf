import type { WordIndex } from '../../types/search.type';
import { addEntry, emptySet, type EntrySet } from './entrySet.helper';
import { punctuationIn, splitWords } from './words.helper';

/** A place is an entry's number, followed by this many bits for the word's position in it. */
const POSITION_BITS = 10;

/** Indexes entries, each given as all the names it goes by. */
export function buildWordIndex(entries: string[][]): WordIndex {
  const placesOfWord = new Map<string, number[]>();
  let place = 0;
  const add = (word: string) => {
    const places = placesOfWord.get(word);
    if (places) places.push(place++);
    else placesOfWord.set(word, [place++]);
  };
  entries.forEach((names, entry) => {
    place = entry << POSITION_BITS;
    for (const name of names) {
      splitWords(name).forEach(add);
      punctuationIn(name).forEach(add);
      // A gap, so that no phrase runs from one name into the next.
      place++;
    }
  });

  const lists = [...placesOfWord.values()];
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach(
    (list, word) => (starts[word + 1] = starts[word] + list.length),
  );
  const places = new Uint32Array(starts[lists.length]);
  lists.forEach((list, word) => places.set(list, starts[word]));
  return {
    size: entries.length,
    words: numberWords([...placesOfWord.keys()]),
    starts,
    places,
  };
}

export const numberWords = (words: string[]) =>
  new Map(words.map((word, id) => [word, id]));

export function placesOf(
  { words, starts, places }: WordIndex,
  word: string,
): Uint32Array {
  const id = words.get(word);
  return id === undefined
    ? new Uint32Array()
    : places.subarray(starts[id], starts[id + 1]);
}

/** How many entries have the word first or second, which is where a name says what the food is. */
export const timesLeading = (index: WordIndex, word: string) =>
  placesOf(index, word).filter(place => place % 2 ** POSITION_BITS < 2).length;

/** The entries that have these letters anywhere in a word. */
export function entriesContaining(index: WordIndex, letters: string): EntrySet {
  const found = emptySet(index.size);
  index.words.forEach((id, word) => {
    if (!word.includes(letters)) return;
    for (let at = index.starts[id]; at < index.starts[id + 1]; at++) {
      addEntry(found, index.places[at] >>> POSITION_BITS);
    }
  });
  return found;
}

/** The entries that have these whole words one after another. */
export function entriesWithPhrase(
  index: WordIndex,
  [first, ...rest]: string[],
): EntrySet {
  const found = emptySet(index.size);
  const following = rest.map(word => new Set(placesOf(index, word)));
  placesOf(index, first).forEach(place => {
    if (following.every((places, at) => places.has(place + at + 1)))
      addEntry(found, place >>> POSITION_BITS);
  });
  return found;
}
