import type {
  FoodFilters,
  FoodIndex,
  FoodLookup,
  SuggestedQuery,
} from '../../types/search.type';
import { findEverydayMatches } from './everydayMatches.helper';
import { applyFilters, NO_FILTERS } from './foodFilter.helper';
import { correctAccidentalMatch, suggestSpelling } from './spelling.helper';
import { searchEntries } from './wordSearch.helper';

const countFoods = (index: FoodIndex, text: string, filters: FoodFilters) =>
  applyFilters(index, searchEntries(index, text).entries, filters).ranks.length;

/** The query for a corrected `text`. It keeps `filters` unless they would hide every result. */
function buildCorrectedQuery(
  index: FoodIndex,
  text: string | null,
  filters: FoodFilters,
): SuggestedQuery | null {
  if (text === null) return null;
  const keepsFilters = countFoods(index, text, filters) > 0;
  return { text, filters: keepsFilters ? filters : NO_FILTERS, hiddenCount: 0 };
}

function suggestForEmptyResult(
  index: FoodIndex,
  text: string,
  filters: FoodFilters,
): SuggestedQuery | null {
  const hiddenCount = countFoods(index, text, NO_FILTERS);
  if (hiddenCount > 0) return { text, filters: NO_FILTERS, hiddenCount };
  const correctedText = suggestSpelling(index, text, index.everydayWords);
  return buildCorrectedQuery(index, correctedText, filters);
}

export function lookUpFoods(
  index: FoodIndex,
  text: string,
  filters: FoodFilters,
): FoodLookup {
  const search = searchEntries(index, text);
  const { entries, otherNames } = search;
  const { ranks, counts } = applyFilters(index, entries, filters);
  const everydayRanks = findEverydayMatches(index, search, ranks);
  const hasEverydayFood = ranks.some(rank => index.scopes[rank] > 0);

  let suggestion = null;
  if (text !== '' && ranks.length === 0) {
    suggestion = suggestForEmptyResult(index, text, filters);
  } else if (!hasEverydayFood && otherNames.length === 0) {
    const correctedText = correctAccidentalMatch(
      index,
      text,
      index.everydayWords,
    );
    suggestion = buildCorrectedQuery(index, correctedText, filters);
  }
  return { ranks, counts, everydayRanks, otherNames, suggestion };
}
