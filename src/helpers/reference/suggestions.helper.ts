import type { EverydayFood, Food } from '../../types/food.type';
import type {
  ProteinCategory,
  ReferenceProfile,
  Suggestion,
} from '../../types/reference.type';
import { shortName } from '../foodName.helper';
import { isEligibleFood } from './eligibility.helper';
import { getProteinCategory, isProteinSource } from './proteinSource.helper';
import { selectServing } from './servingSizes.helper';

export const SUGGESTION_PAGE_SIZE = 4;
const MAX_SUGGESTIONS = 3 * SUGGESTION_PAGE_SIZE;

/** Limits non-favourites to the most common foods, so that an unusual one cannot rank first by its size. */
const MAX_FOODS_PER_CATEGORY = 4;

/** A serving is oversized if it exceeds both `toGoG + MAX_EXCESS_G` and `SNACK_PROTEIN_G`. */
const MAX_EXCESS_G = 6;
const SNACK_PROTEIN_G = 10;

interface SuggestionInput {
  /** In catalogue order, which puts the most common foods first. */
  everydayFoods: EverydayFood[];
  profile: ReferenceProfile;
  favouriteIds: number[];
  calculatorFoods: Food[];
  toGoG: number;
}

/** "Egg" for both "Egg, fried" and "Egg, hard-boiled". */
const getBaseName = (food: Food) => shortName(food).split(',')[0];

/** Keeps the first suggestion of each base name that `existingFoods` lacks. */
function omitVariants(suggestions: Suggestion[], existingFoods: Food[]) {
  const seenNames = new Set(existingFoods.map(getBaseName));
  return suggestions.filter(({ food }) => {
    const baseName = getBaseName(food);
    const isNew = !seenNames.has(baseName);
    seenNames.add(baseName);
    return isNew;
  });
}

/** Round n holds the nth suggestion of every category, so no round repeats a category. */
function groupIntoRounds(suggestions: Suggestion[]): Suggestion[][] {
  const countByCategory = new Map<ProteinCategory, number>();
  const rounds: Suggestion[][] = [];
  for (const suggestion of suggestions) {
    const category = getProteinCategory(suggestion.food);
    const roundIndex = countByCategory.get(category) ?? 0;
    countByCategory.set(category, roundIndex + 1);
    rounds[roundIndex] ??= [];
    rounds[roundIndex].push(suggestion);
  }
  return rounds;
}

/** Alternates categories, starting with those that `existingFoods` lacks. */
function sortByVariety(suggestions: Suggestion[], existingFoods: Food[]) {
  const existingCategories = new Set(existingFoods.map(getProteinCategory));
  const hasExistingCategory = ({ food }: Suggestion) =>
    existingCategories.has(getProteinCategory(food));
  return groupIntoRounds([
    ...suggestions.filter(suggestion => !hasExistingCategory(suggestion)),
    ...suggestions.filter(hasExistingCategory),
  ]).flat();
}

/** Puts servings that are oversized for `toGoG` last, and sorts both parts by variety. */
function sortByFit(
  suggestions: Suggestion[],
  toGoG: number,
  existingFoods: Food[],
) {
  const maxProteinG = Math.max(toGoG + MAX_EXCESS_G, SNACK_PROTEIN_G);
  const fitting = suggestions.filter(({ proteinG }) => proteinG <= maxProteinG);
  const oversized = suggestions.filter(
    ({ proteinG }) => proteinG > maxProteinG,
  );
  return [
    ...sortByVariety(fitting, existingFoods),
    ...sortByVariety(oversized, existingFoods),
  ];
}

/**
 * Ranks servings of protein foods that are not in the calculator yet, favourites first.
 * A food of category `other`, such as a sausage or a ready meal, appears only as a favourite.
 */
export function rankSuggestions({
  everydayFoods,
  profile,
  favouriteIds,
  calculatorFoods,
  toGoG,
}: SuggestionInput): Suggestion[] {
  const calculatorIds = new Set(calculatorFoods.map(food => food.fdcId));
  const candidates = everydayFoods
    .filter(
      food =>
        isEligibleFood(food, profile) &&
        isProteinSource(food) &&
        !calculatorIds.has(food.fdcId),
    )
    .map(food => selectServing(food, toGoG))
    .map(serving => ({
      ...serving,
      isFavourite: favouriteIds.includes(serving.food.fdcId),
      coversRemainder: serving.proteinG >= toGoG,
    }));

  const favourites = candidates.filter(({ isFavourite }) => isFavourite);
  const nonFavourites = candidates.filter(
    ({ isFavourite, food }) =>
      !isFavourite && getProteinCategory(food) !== 'other',
  );
  const existingFoods = [
    ...calculatorFoods,
    ...favourites.map(({ food }) => food),
  ];
  const commonFoods = groupIntoRounds(
    omitVariants(nonFavourites, existingFoods),
  )
    .slice(0, MAX_FOODS_PER_CATEGORY)
    .flat();
  return [
    ...sortByFit(favourites, toGoG, calculatorFoods),
    ...sortByFit(commonFoods, toGoG, existingFoods),
  ].slice(0, MAX_SUGGESTIONS);
}

/** `pageIndex` wraps around to the first page. */
export function getSuggestionPage(
  suggestions: Suggestion[],
  pageIndex: number,
): Suggestion[] {
  const pageCount = Math.ceil(suggestions.length / SUGGESTION_PAGE_SIZE);
  const startIndex = (pageIndex % pageCount) * SUGGESTION_PAGE_SIZE;
  return suggestions.slice(startIndex, startIndex + SUGGESTION_PAGE_SIZE);
}
