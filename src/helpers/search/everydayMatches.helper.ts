import type { EverydayNames, FoodIndex } from '../../types/search.type';
import { wordForms } from './wordForms.helper';
import { splitWords, typedWords } from './words.helper';

const MOST_MATCHES = 5;
/** This many rows can be seen without scrolling. */
const FIRST_ROWS = 3;

/** How a typed word stands in a name, best first. */
const FIT = { whole: 0, start: 1, inside: 2 };

/** A typed word, and the whole words that may stand for it. */
interface Term {
  typed: string;
  forms: Set<string>;
}

function fitOf({ typed, forms }: Term, words: string[]): number {
  if (words.some(word => forms.has(word))) return FIT.whole;
  return words.some(word => word.startsWith(typed)) ? FIT.start : FIT.inside;
}

/** The ways in which a food falls short of the search, the gravest first. Lower is better. */
function shortfalls(
  { plainName, name }: EverydayNames,
  terms: Term[],
): number[] {
  const plainWords = splitWords(plainName);
  const allWords = [...plainWords, ...splitWords(name)];
  // Before its first comma, a name says what the food is; after it, in what state.
  const [plainHead, usdaHead] = [plainName, name].map(text =>
    splitWords(text.split(/[,(]/)[0]),
  );
  const fits = terms.map(term => fitOf(term, allWords));
  const asked = (word: string) =>
    terms.some(
      (term, at) => fitOf(term, [word]) <= Math.min(fits[at], FIT.start),
    );

  const isTheFoodItself =
    asked(plainHead[plainHead.length - 1]) || usdaHead.every(asked);
  const onlyInUsdaName = terms.filter(
    (term, at) => fitOf(term, plainWords) > fits[at],
  ).length;
  return [
    Math.max(...fits),
    Number(!isTheFoodItself),
    onlyInUsdaName,
    Number(!plainHead.every(asked)),
  ];
}

/** The ranks of the everyday foods among `ranks` that fit the search best, or none if they would only repeat the first rows. */
export function everydayMatches(
  index: FoodIndex,
  text: string,
  ranks: number[],
): number[] {
  const words = typedWords(text);
  if (words.length === 0) return [];
  const forms = wordForms(index, words);
  const terms = words.map((typed, at) => ({
    typed,
    // A lone letter is the start of a word being typed, not the A of "vitamin A".
    forms: new Set(
      text.length === 1
        ? []
        : forms.flatMap(form =>
            form.from <= at && at < form.to ? form.phrases.flat() : [],
          ),
    ),
  }));

  const listed = new Set(ranks.filter(rank => index.scopes[rank] > 0));
  const scored = index.everyday
    .filter(food => listed.has(food.rank))
    .map((food, usualness) => ({
      rank: food.rank,
      score: [...shortfalls(food, terms), usualness],
    }))
    .sort(
      (a, b) =>
        a.score.map((part, at) => part - b.score[at]).find(Boolean) ?? 0,
    );
  // Goat cheese is no match for "oat" while there are oats.
  const best = scored
    .filter(
      ({ score }) => score[0] < FIT.inside || scored[0].score[0] === FIT.inside,
    )
    .slice(0, MOST_MATCHES)
    .map(food => food.rank);

  const firstRows = ranks.slice(0, Math.max(FIRST_ROWS, best.length));
  return best.every(rank => firstRows.includes(rank)) ? [] : best;
}
