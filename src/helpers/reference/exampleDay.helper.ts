import { exampleDays } from '../../data/exampleDays';
import type { EverydayFood } from '../../types/food.type';
import type { ExampleDay, ReferenceProfile } from '../../types/reference.type';
import { sumProtein } from '../reference.helper';
import { isEligibleFood } from './eligibility.helper';
import { createFoodServing } from './servingSizes.helper';

/** Computes the example day of `profile` from the catalogue. A missing or ineligible food is omitted from both list and total. */
export function buildExampleDay(
  everydayFoods: EverydayFood[],
  profile: ReferenceProfile,
): ExampleDay {
  const servings = exampleDays[profile.group][profile.eatingStyle].flatMap(
    ([mealName, fdcId, label, grams]) => {
      const food = everydayFoods.find(candidate => candidate.fdcId === fdcId);
      return food && isEligibleFood(food, profile)
        ? { mealName, ...createFoodServing(food, { label, grams }) }
        : [];
    },
  );
  return { servings, proteinG: sumProtein(servings) };
}
