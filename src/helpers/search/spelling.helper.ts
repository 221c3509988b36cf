import editDistance from 'damerau-levenshtein';
import { otherNames } from '../../data/otherNames';
import type { WordIndex } from '../../types/search.type';
import { isEmpty } from './entrySet.helper';
import { wordForms } from './wordForms.helper';
import { placesOf, timesLeading } from './wordIndex.helper';
import { findEntries } from './wordSearch.helper';
import { typedWords } from './words.helper';

const CORRECTIONS_A_WORD = 6;
/** With more words in doubt than this, a guess is worth little and costs much. */
const MOST_DOUBTFUL_WORDS = 4;

const otherNameWords = Object.keys(otherNames).flatMap(names =>
  names.split(/,? /),
);

/** Known words that a slip or two could have made into this one: the nearest first, then the commonest. */
function corrections(index: WordIndex, typed: string, slips: number): string[] {
  if (!/^[a-z0-9]{3,}$/.test(typed) || !/[a-z]/.test(typed)) return [];
  const letters = [...typed];
  const couldBeNear = (word: string) =>
    Math.abs(word.length - typed.length) <= slips &&
    letters.filter(letter => !word.includes(letter)).length <= slips;
  const near = [...index.words.keys(), ...otherNameWords]
    .filter(word => word.length > 2 && couldBeNear(word))
    .map(word => ({ word, steps: editDistance(typed, word).steps }));
  // Other names match only whole, so a half-typed one finds nothing.
  const completed = otherNameWords
    .filter(word => word.startsWith(typed))
    .map(word => ({ word, steps: 1 }));

  const ranked = [...near, ...completed]
    .filter(({ word, steps }) => word !== typed && steps <= slips)
    .map(({ word, steps }) => ({
      word,
      // People seldom get the first letter wrong.
      cost: steps + (word[0] === typed[0] ? 0 : 0.5),
      uses: placesOf(index, word).length + 10 * timesLeading(index, word),
    }))
    .sort((a, b) => a.cost - b.cost || b.uses - a.uses);
  return [...new Set(ranked.map(({ word }) => word))].slice(
    0,
    CORRECTIONS_A_WORD,
  );
}

/**
 * For a search that finds nothing, a near one that is sure to find something:
 * with its spelling mended or, failing that, with one word fewer.
 */
export function suggestSpelling(index: WordIndex, text: string): string | null {
  // Stray marks go first: "tofu" in quotes, or tofu*.
  const words = typedWords(text)
    .map(word => word.replace(/[^a-z0-9%&./]/g, ''))
    .filter(Boolean);
  const finds = (attempt: string[]) => {
    const kept = attempt.filter(Boolean);
    return kept.length > 0 && !isEmpty(findEntries(index, kept));
  };
  const withWord = (attempt: string[], at: number, word: string) =>
    attempt.map((old, position) => (position === at ? word : old));

  const forms = wordForms(index, words);
  const formsOf = (at: number) =>
    forms.filter(form => form.from <= at && at < form.to);
  const everyPosition = [...words.keys()];
  const unknown = everyPosition.filter(
    at => formsOf(at).length === 0 && !finds([words[at]]),
  );
  const doubtful = unknown.length > 0 ? unknown : everyPosition;

  /** Fills the blanks at these positions, in turn, with corrections that keep some result. */
  function mend(
    attempt: string[],
    [at, ...later]: number[],
  ): string[] | undefined {
    for (const word of corrections(
      index,
      words[at],
      words[at].length > 4 && unknown.includes(at) ? 2 : 1,
    )) {
      const next = withWord(attempt, at, word);
      const mended =
        finds(next) && (later.length === 0 ? next : mend(next, later));
      if (mended) return mended;
    }
  }

  function mendSpelling() {
    if (unknown.length > 0)
      return mend(
        words.map((word, at) => (unknown.includes(at) ? '' : word)),
        unknown,
      );
    // Every word is real, but one may be the wrong word: "peanut batter". Suspect the rarest first.
    const uses = (at: number) => placesOf(index, words[at]).length;
    return [...doubtful]
      .sort((a, b) => uses(a) - uses(b))
      .map(at => mend(words, [at]))
      .find(Boolean);
  }

  function dropWord() {
    const importance = (at: number) =>
      Math.max(
        0,
        ...formsOf(at).map(form => timesLeading(index, form.phrases[0][0])),
      );
    return [...doubtful]
      .sort((a, b) => importance(a) - importance(b))
      .map(at => withWord(words, at, ''))
      .find(finds);
  }

  if (finds(words)) return words.join(' ');
  if (doubtful.length > MOST_DOUBTFUL_WORDS) return null;
  return (mendSpelling() ?? dropWord())?.filter(Boolean).join(' ') ?? null;
}
