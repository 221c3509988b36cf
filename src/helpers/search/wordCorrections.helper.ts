import measureEditDistance from 'damerau-levenshtein';
import { otherNames } from '../../data/otherNames';
import type { WordIndex } from '../../types/search.type';
import { countLeadingUses, getPostings } from './wordIndex.helper';

interface WordCorrection {
  /** One word, or two if a letter was typed in place of the space. */
  words: string[];
  /** The number of edits, plus one if the first letter is replaced, which is a rare typo. */
  cost: number;
}

const MIN_WORD_LENGTH = 3;
const MAX_CORRECTION_COUNT = 10;
const LEADING_USE_WEIGHT = 10;

const synonymWords = [
  ...new Set(Object.keys(otherNames).flatMap(names => names.split(/,? /))),
];

function findSimilarWords(index: WordIndex, typo: string, maxCost: number) {
  const letters = [...typo];
  // A cheap lower bound on the edit distance rejects most of the vocabulary.
  const isCandidate = (word: string) =>
    word.length >= MIN_WORD_LENGTH &&
    Math.abs(word.length - typo.length) <= maxCost &&
    letters.filter(letter => !word.includes(letter)).length <= maxCost;

  return index.vocabulary
    .concat(synonymWords)
    .filter(isCandidate)
    .flatMap(word => {
      const editCount = measureEditDistance(typo, word).steps;
      const keepsFirstLetter =
        word[0] === typo[0] || word.startsWith(typo[1] + typo[0]);
      const cost = editCount + (keepsFirstLetter ? 0 : 1);
      const isSimilar = editCount === 1 || (editCount > 1 && cost <= maxCost);
      return isSimilar ? [{ words: [word], cost }] : [];
    });
}

/** Synonyms match only as whole words, so a partly typed synonym needs completing. */
const completeSynonyms = (typo: string) =>
  synonymWords
    .filter(word => word !== typo && word.startsWith(typo))
    .map(word => ({ words: [word], cost: 1 }));

/** Corrects "groundbbeef" to "ground beef". */
const restoreSpace = (index: WordIndex, typo: string) =>
  Array.from(typo, (_, offset) => [
    typo.slice(0, offset),
    typo.slice(offset + 1),
  ])
    .filter(words =>
      words.every(
        word => word.length >= MIN_WORD_LENGTH && index.wordIds.has(word),
      ),
    )
    .map(words => ({ words, cost: 1 }));

/** Replacements for `typo`: the lowest cost first, then the most frequent word. */
export function listWordCorrections(
  index: WordIndex,
  typo: string,
  maxCost: number,
): WordCorrection[] {
  const isWord = /^[a-z0-9]+$/.test(typo) && /[a-z]/.test(typo);
  if (!isWord || typo.length < MIN_WORD_LENGTH) return [];

  return [
    ...findSimilarWords(index, typo, maxCost),
    ...completeSynonyms(typo),
    ...restoreSpace(index, typo),
  ]
    .map(correction => ({
      ...correction,
      frequency:
        getPostings(index, correction.words[0]).length +
        LEADING_USE_WEIGHT * countLeadingUses(index, correction.words[0]),
    }))
    .sort((a, b) => a.cost - b.cost || b.frequency - a.frequency)
    .slice(0, MAX_CORRECTION_COUNT);
}
