import type { WordIndex } from '../../types/search.type';
import { addEntry, emptySet, type EntrySet } from './entrySet.helper';
import { punctuationIn, splitWords } from './words.helper';

/** A posting is an entry number, followed by this many bits for the word's position in the entry. */
const POSITION_BITS = 10;
const POSITION_MASK = (1 << POSITION_BITS) - 1;

/** Builds an inverted index. Each of `entries` is the list of that entry's names. */
export function buildWordIndex(entries: string[][]): WordIndex {
  const postingsByWord = new Map<string, number[]>();
  let nextPosting = 0;
  const addWord = (word: string) => {
    const wordPostings = postingsByWord.get(word);
    if (wordPostings) wordPostings.push(nextPosting++);
    else postingsByWord.set(word, [nextPosting++]);
  };
  entries.forEach((names, entry) => {
    nextPosting = entry << POSITION_BITS;
    for (const name of names) {
      splitWords(name).forEach(addWord);
      punctuationIn(name).forEach(addWord);
      // Skipping a position stops a phrase from spanning two names.
      nextPosting++;
    }
  });

  const vocabulary = [...postingsByWord.keys()];
  const lists = [...postingsByWord.values()];
  const offsets = new Uint32Array(lists.length + 1);
  lists.forEach((list, wordId) => {
    offsets[wordId + 1] = offsets[wordId] + list.length;
  });
  const postings = new Uint32Array(offsets[lists.length]);
  lists.forEach((list, wordId) => postings.set(list, offsets[wordId]));
  return {
    size: entries.length,
    vocabulary,
    wordIds: assignWordIds(vocabulary),
    offsets,
    postings,
  };
}

export const assignWordIds = (words: string[]) =>
  new Map(words.map((word, wordId) => [word, wordId]));

export function getPostings(
  { wordIds, offsets, postings }: WordIndex,
  word: string,
): Uint32Array {
  const wordId = wordIds.get(word);
  return wordId === undefined
    ? new Uint32Array()
    : postings.subarray(offsets[wordId], offsets[wordId + 1]);
}

/** Counts the entries that have `word` first or second, where a name identifies the food. */
export const countLeadingUses = (index: WordIndex, word: string) =>
  getPostings(index, word).filter(posting => (posting & POSITION_MASK) < 2)
    .length;

export function findEntriesWithSubstring(
  { size, vocabulary, offsets, postings }: WordIndex,
  substring: string,
): EntrySet {
  const entries = emptySet(size);
  for (let wordId = 0; wordId < vocabulary.length; wordId++) {
    if (!vocabulary[wordId].includes(substring)) continue;
    for (let offset = offsets[wordId]; offset < offsets[wordId + 1]; offset++)
      addEntry(entries, postings[offset] >>> POSITION_BITS);
  }
  return entries;
}

/** Finds the entries that have the given whole words at consecutive positions. */
export function findEntriesWithPhrase(
  index: WordIndex,
  [firstWord, ...laterWords]: string[],
): EntrySet {
  const entries = emptySet(index.size);
  const laterPostings = laterWords.map(
    word => new Set(getPostings(index, word)),
  );
  getPostings(index, firstWord).forEach(posting => {
    const startsPhrase = laterPostings.every((postings, wordIndex) =>
      postings.has(posting + wordIndex + 1),
    );
    if (startsPhrase) addEntry(entries, posting >>> POSITION_BITS);
  });
  return entries;
}
