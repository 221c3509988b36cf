import type { Diet, Food } from '../types/food.type';
import type { Recipe, RecipeSearchResult } from '../types/recipe.type';
import type { WordIndex } from '../types/search.type';
import { shortName } from './foodName.helper';
import { listFoodAmounts } from './recipe.helper';
import { suggestSpelling } from './search/spelling.helper';
import { buildWordIndex } from './search/wordIndex.helper';
import { searchEntries } from './search/wordSearch.helper';

const DIET_KEYWORDS: Record<Diet, string[]> = {
  meat: ['meat'],
  fish: ['fish'],
  vegetarian: ['vegetarian'],
  vegan: ['vegan', 'vegetarian'],
};

/**
 * Returns the plain name and the first two segments of USDA's name. Later segments
 * cause false matches: "salad" would match "Oil, olive, salad or cooking".
 */
const listSearchNames = (food: Food) => [
  shortName(food),
  food.name.split(',', 2).join(),
];

/** Indexes each recipe by its title, meal, diet and ingredient names. */
export const buildRecipeIndex = (recipes: Recipe[]): WordIndex =>
  buildWordIndex(
    recipes.map(({ title, meal, diet, ingredients }) => [
      title,
      meal,
      ...DIET_KEYWORDS[diet],
      ...listFoodAmounts(ingredients).flatMap(({ food }) =>
        listSearchNames(food),
      ),
    ]),
  );

/** Filters `recipes` by `text`, preserving their order. `index` must be built from the same array. */
export function searchRecipes(
  recipes: Recipe[],
  index: WordIndex,
  text: string,
): RecipeSearchResult {
  const { entries, otherNames } = searchEntries(index, text);
  const matches = entries.map(recipeIndex => recipes[recipeIndex]);
  return {
    matches,
    otherNames,
    suggestion: matches.length === 0 ? suggestSpelling(index, text) : null,
  };
}
