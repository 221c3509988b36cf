import type { EverydayNames } from '../../types/search.type';
import type { WordSearchResult } from './wordSearch.helper';
import { splitWords } from './words.helper';

/** How a search term matches the words of a name. Lower is better. */
export const MATCH_QUALITY = { wholeWord: 0, affix: 1, substring: 2 };

/** How a food relates to a search for "butter". Lower is better. */
const RELATION = {
  /** "Butter, salted" */
  same: 0,
  /** "Peanut butter" */
  variety: 1,
  /** "Butter beans" */
  modifier: 2,
  /** "Croissant, butter" */
  mention: 3,
};

/** "melon" is a meaningful suffix of "watermelon", but "oat" is not one of "goat". */
const MIN_SUFFIX_LENGTH = 4;

interface SearchTerm {
  word: string;
  /** Whole words that match in place of `word`: inflections and synonyms. */
  equivalents: Set<string>;
}

export function buildSearchTerms({
  words,
  forms,
}: WordSearchResult): SearchTerm[] {
  // A one-letter search is a prefix, and must not match the "A" of "vitamin A" as a whole word.
  const isOneLetter = words.join('').length === 1;
  return words.map((word, position) => ({
    word,
    equivalents: new Set(
      isOneLetter
        ? []
        : forms
            .filter(form => form.from <= position && position < form.to)
            .flatMap(form => form.phrases.flat()),
    ),
  }));
}

function getMatchQuality(term: SearchTerm, words: string[]): number {
  if (words.some(word => term.equivalents.has(word)))
    return MATCH_QUALITY.wholeWord;
  const isAffixOf = (word: string) =>
    word.startsWith(term.word) ||
    (term.word.length >= MIN_SUFFIX_LENGTH && word.endsWith(term.word));
  if (words.some(isAffixOf)) return MATCH_QUALITY.affix;
  return MATCH_QUALITY.substring;
}

/** The words before the first comma or bracket identify the food; the rest give its state. */
const getHeadWords = (name: string) => splitWords(name.split(/[,(]/)[0]);

/** Measures how well a food's two names match `terms`. For each number, lower is better. */
export function measureRelevance(food: EverydayNames, terms: SearchTerm[]) {
  const plainWords = splitWords(food.plainName);
  const plainHead = getHeadWords(food.plainName);
  const usdaHead = getHeadWords(food.name);
  const prominentWords = [...plainWords, ...usdaHead];
  const allWords = [...plainWords, ...splitWords(food.name)];

  const qualities = terms.map(term => getMatchQuality(term, allWords));
  const isSearched = (word: string) =>
    terms.some(
      (term, termIndex) =>
        getMatchQuality(term, [word]) <=
        Math.min(qualities[termIndex], MATCH_QUALITY.affix),
    );

  const isHeadSearched = plainHead.every(isSearched);
  function getRelation() {
    if (isHeadSearched || usdaHead.every(isSearched)) return RELATION.same;
    if (isSearched(plainHead[plainHead.length - 1])) return RELATION.variety;
    return plainHead.some(isSearched) ? RELATION.modifier : RELATION.mention;
  }

  return {
    worstQuality: Math.max(...qualities),
    relation: getRelation(),
    /** Terms that match best in the detail of the USDA name, which the strip does not show. */
    hiddenTermCount: terms.filter(
      (term, termIndex) =>
        getMatchQuality(term, prominentWords) > qualities[termIndex],
    ).length,
    head: plainHead.join(' '),
    isHeadSearched,
  };
}
