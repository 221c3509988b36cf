import type { WordIndex } from '../../types/search.type';

import { listWordCorrections } from './wordCorrections.helper';
import { listWordForms } from './wordForms.helper';
import { countLeadingUses, getPostings } from './wordIndex.helper';
import { searchEntries } from './wordSearch.helper';
import { parseSearchWords } from './words.helper';

interface Correction {
  text: string;
  /** The sum of the costs of its word corrections. */
  cost: number;
}

/** Beyond this many suspect words, a correction is unreliable and slow to find. */
const MAX_SUSPECT_COUNT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

/** The words of `text` without stray symbols, such as the quotes of "tofu" or the star of tofu*. */
const parseWords = (text: string) =>
  parseSearchWords(text)
    .map(word => word.replace(/[^a-z0-9%&./]/g, ''))
    .filter(Boolean);

/** Joins `parts`, each of which is a word, a pair of words, or '' for an omitted word. */
const joinParts = (parts: string[]) => parts.filter(Boolean).join(' ');

const replacePart = (parts: string[], position: number, part: string) =>
  parts.map((oldPart, partIndex) => (partIndex === position ? part : oldPart));

const hasResults = (index: WordIndex, text: string) =>
  text !== '' && searchEntries(index, text).entries.length > 0;

/** The positions of the words that match no entry, alone or joined with a neighbour. */
function findUnknownPositions(index: WordIndex, words: string[]): number[] {
  const joinedForms = listWordForms(index, words).filter(
    form => form.to - form.from > 1,
  );
  return [...words.keys()].filter(
    position =>
      !joinedForms.some(form => form.from <= position && position < form.to) &&
      !hasResults(index, words[position]),
  );
}

/** Corrects the words at `positions` in turn, backtracking when the search loses all its results. */
function correctPositions(
  index: WordIndex,
  parts: string[],
  [position, ...laterPositions]: number[],
): Correction | null {
  const typo = parts[position];
  const allowsTwoEdits =
    typo.length >= MIN_LENGTH_FOR_TWO_EDITS && !index.wordIds.has(typo);
  const corrections = listWordCorrections(index, typo, allowsTwoEdits ? 2 : 1);

  for (const { words, cost } of corrections) {
    const nextParts = replacePart(parts, position, words.join(' '));
    const text = joinParts(
      nextParts.filter((_, partIndex) => !laterPositions.includes(partIndex)),
    );
    if (!hasResults(index, text)) continue;
    if (laterPositions.length === 0) return { text, cost };
    const rest = correctPositions(index, nextParts, laterPositions);
    if (rest) return { text: rest.text, cost: cost + rest.cost };
  }
  return null;
}

/** The lowest-cost correction. A tie goes to the earliest. */
const pickCheapest = (corrections: (Correction | null)[]) =>
  corrections
    .filter(correction => correction !== null)
    .sort((a, b) => a.cost - b.cost)
    .at(0) ?? null;

function correctSpelling(
  index: WordIndex,
  words: string[],
  unknownPositions: number[],
  commonIndex: WordIndex,
): Correction | null {
  const targetIndexes = commonIndex === index ? [index] : [commonIndex, index];
  const countUses = (position: number) =>
    getPostings(index, words[position]).length;
  // With no unknown word, one may still be wrong ("peanut batter"). The rarest is the likeliest.
  const suspectSets =
    unknownPositions.length > 0
      ? [unknownPositions]
      : [...words.keys()]
          .sort((a, b) => countUses(a) - countUses(b))
          .map(position => [position]);
  if (suspectSets.flat().length > MAX_SUSPECT_COUNT) return null;

  return pickCheapest(
    targetIndexes.flatMap(targetIndex =>
      suspectSets.map(positions =>
        correctPositions(targetIndex, words, positions),
      ),
    ),
  );
}

/** Omits the word that starts the fewest names of `commonIndex`, as it is the least likely to be the food. */
function omitOneWord(
  index: WordIndex,
  words: string[],
  unknownPositions: number[],
  commonIndex: WordIndex,
) {
  const measureImportance = (word: string) =>
    Math.max(
      0,
      ...listWordForms(commonIndex, [word]).map(form =>
        countLeadingUses(commonIndex, form.phrases[0][0]),
      ),
    );
  const positions =
    unknownPositions.length > 0 ? unknownPositions : [...words.keys()];
  if (positions.length > MAX_SUSPECT_COUNT) return undefined;

  return [...positions]
    .sort((a, b) => measureImportance(words[a]) - measureImportance(words[b]))
    .map(position => joinParts(replacePart(words, position, '')))
    .find(text => hasResults(index, text));
}

/**
 * For a `text` with no results in `index`, returns a similar text that has some:
 * with its spelling corrected or, failing that, with one word omitted.
 * `commonIndex` holds a subset of the names in `index`, and its corrections win ties.
 */
export function suggestSpelling(
  index: WordIndex,
  text: string,
  commonIndex = index,
): string | null {
  const words = parseWords(text);
  if (hasResults(index, joinParts(words))) return joinParts(words);
  const unknownPositions = findUnknownPositions(index, words);
  return (
    correctSpelling(index, words, unknownPositions, commonIndex)?.text ??
    omitOneWord(index, words, unknownPositions, commonIndex) ??
    null
  );
}

/**
 * Corrects a typo that has results by accident, as "hony" has in "Symphony".
 * Returns null unless one edit to one non-word makes `text` match `commonIndex`.
 */
export function correctAccidentalMatch(
  index: WordIndex,
  text: string,
  commonIndex: WordIndex,
): string | null {
  const words = parseWords(text);
  const positions = [...words.keys()].filter(
    position => !index.wordIds.has(words[position]),
  );
  if (positions.length !== 1 || hasResults(commonIndex, joinParts(words)))
    return null;
  const correction = correctPositions(commonIndex, words, positions);
  return correction?.cost === 1 ? correction.text : null;
}
