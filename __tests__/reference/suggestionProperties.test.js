import fc from 'fast-check';
import { shareOfReference } from '../../src/helpers/reference.helper';
import { getProteinCategory } from '../../src/helpers/reference/proteinSource.helper';
import {
  getSuggestionPage,
  rankSuggestions,
} from '../../src/helpers/reference/suggestions.helper';
import {
  assertProperty,
  EXPECTED_DIETS,
  loadEverydayFoods,
  PROFILES,
} from '../support/reference';

/** Matches USDA's names, as a check that is independent of the `avoidInPregnancy` labels. */
const PREGNANCY_EXCLUSION_PATTERN =
  /\b(liver|swordfish|shark|tilefish|mackerel, king|brie|camembert|cheese, blue|cured|deli|salami|pepperoni|bologna)\b/i;

let everydayFoods;
beforeAll(async () => {
  everydayFoods = await loadEverydayFoods();
});

/** Calls `assertion(suggestions, input)` on random inputs. `overrides` replaces the arbitrary of a field. */
function assertSuggestions(assertion, overrides = {}) {
  const foodSubset = maxLength => fc.subarray(everydayFoods, { maxLength });
  const inputs = fc.record({
    profile: fc.constantFrom(...PROFILES),
    favouriteIds: foodSubset(60).map(foods => foods.map(food => food.fdcId)),
    calculatorFoods: foodSubset(8),
    toGoG: fc.integer({ min: 1, max: 710 }).map(tenths => tenths / 10),
    ...overrides,
  });
  assertProperty(inputs, input => {
    assertion(rankSuggestions({ everydayFoods, ...input }), input);
  });
}

test('there are always twelve different foods', () => {
  assertSuggestions(suggestions => {
    expect(new Set(suggestions.map(({ food }) => food.fdcId)).size).toBe(12);
  });
});

test('every food is ready to eat and is not a supplement', () => {
  assertSuggestions(suggestions => {
    for (const { food } of suggestions)
      expect(food.everyday).toMatchObject({
        readyToEat: true,
        supplement: false,
      });
  });
});

test('every food suits the eating style', () => {
  assertSuggestions((suggestions, { profile }) => {
    for (const { food } of suggestions)
      expect(EXPECTED_DIETS[profile.eatingStyle]).toContain(food.everyday.diet);
  });
});

test('pregnancy excludes the foods that are usually avoided', () => {
  const profile = fc.constant({
    group: 'pregnantOrBreastfeeding',
    eatingStyle: 'mixed',
  });
  assertSuggestions(
    suggestions => {
      for (const { food } of suggestions) {
        expect(food.everyday.avoidInPregnancy).toBe(false);
        expect(food.name).not.toMatch(PREGNANCY_EXCLUSION_PATTERN);
      }
    },
    { profile },
  );
});

test('favourites precede all other foods', () => {
  assertSuggestions((suggestions, { favouriteIds }) => {
    const fdcIds = suggestions.map(({ food }) => food.fdcId);
    const suggestedFavouriteIds = fdcIds.filter(fdcId =>
      favouriteIds.includes(fdcId),
    );
    expect(fdcIds.slice(0, suggestedFavouriteIds.length)).toEqual(
      suggestedFavouriteIds,
    );
  });
});

test('no food is in the calculator already', () => {
  assertSuggestions((suggestions, { calculatorFoods }) => {
    for (const { food } of suggestions)
      expect(calculatorFoods).not.toContain(food);
  });
});

test('every serving is between half and twice the usual serving', () => {
  assertSuggestions(suggestions => {
    for (const { food, grams } of suggestions) {
      const usualGrams = food.everyday.serving.grams;
      expect(grams).toBeGreaterThanOrEqual(Math.floor(usualGrams / 2));
      expect(grams).toBeLessThanOrEqual(Math.ceil(usualGrams * 2));
    }
  });
});

test('a serving marked coversRemainder leaves no grams to go', () => {
  assertSuggestions((suggestions, { toGoG }) => {
    for (const { proteinG } of suggestions.filter(
      ({ coversRemainder }) => coversRemainder,
    ))
      expect(shareOfReference(71 - toGoG + proteinG, 71).toGoG).toBe(0);
  });
});

describe('without favourites', () => {
  const favouriteIds = fc.constant([]);

  test('the first page has four different categories', () => {
    assertSuggestions(
      suggestions => {
        const categories = getSuggestionPage(suggestions, 0).map(({ food }) =>
          getProteinCategory(food),
        );
        expect(new Set(categories).size).toBe(4);
      },
      { favouriteIds },
    );
  });

  test('no food is from a group that is not eaten for its protein', () => {
    assertSuggestions(
      suggestions => {
        for (const { food } of suggestions)
          expect(food.groupName).not.toMatch(
            /Fruits|Bakery|Cereals|Grains|Sweets|Drinks|Snacks|Fast food|Fats|Soups/,
          );
      },
      { favouriteIds },
    );
  });
});
