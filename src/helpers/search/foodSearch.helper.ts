import type {
  FoodFilters,
  FoodIndex,
  FoodLookup,
  WayOut,
} from '../../types/search.type';
import { everydayMatches } from './everydayMatches.helper';
import { applyFilters, NO_FILTERS } from './foodFilter.helper';
import { suggestSpelling } from './spelling.helper';
import { matchEntries, otherNamesSearched } from './wordSearch.helper';

function wayOut(
  index: FoodIndex,
  text: string,
  filters: FoodFilters,
): WayOut | null {
  const count = (words: string, within: FoodFilters) =>
    applyFilters(index, matchEntries(index, words), within).ranks.length;

  const hiddenCount = count(text, NO_FILTERS);
  if (hiddenCount > 0) return { text, filters: NO_FILTERS, hiddenCount };
  const suggestion = suggestSpelling(index, text);
  if (suggestion === null) return null;
  return {
    text: suggestion,
    filters: count(suggestion, filters) > 0 ? filters : NO_FILTERS,
    hiddenCount,
  };
}

export function lookUpFoods(
  index: FoodIndex,
  text: string,
  filters: FoodFilters,
): FoodLookup {
  const { ranks, counts } = applyFilters(
    index,
    matchEntries(index, text),
    filters,
  );
  return {
    ranks,
    counts,
    everydayRanks: everydayMatches(index, text, ranks),
    otherNames: otherNamesSearched(index, text),
    wayOut:
      ranks.length === 0 && text !== '' ? wayOut(index, text, filters) : null,
  };
}
