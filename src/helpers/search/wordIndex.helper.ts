import type { WordIndex } from '../../types/search.type';
import { splitWords } from './words.helper';

/** A place is an entry's number, followed by this many bits for the word's position in it. */
const POSITION_BITS = 10;

/** Indexes entries, each given as all the names it goes by. */
export function buildWordIndex(entries: string[][]): WordIndex {
  const placesOfWord = new Map<string, number[]>();
  entries.forEach((names, entry) => {
    let place = entry << POSITION_BITS;
    for (const name of names) {
      for (const word of splitWords(name)) {
        const places = placesOfWord.get(word);
        if (places) places.push(place++);
        else placesOfWord.set(word, [place++]);
      }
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
    words: [...placesOfWord.keys()],
    starts,
    places,
  };
}

/** Flags each entry that holds every typed word. */
export function matchEntries(index: WordIndex, text: string): Uint8Array {
  let matches = new Uint8Array(index.size).fill(1);
  for (const typed of new Set(splitWords(text))) {
    const next = new Uint8Array(index.size);
    index.words.forEach((word, id) => {
      if (!word.includes(typed)) return;
      for (let at = index.starts[id]; at < index.starts[id + 1]; at++) {
        const entry = index.places[at] >>> POSITION_BITS;
        next[entry] = matches[entry];
      }
    });
    matches = next;
  }
  return matches;
}
