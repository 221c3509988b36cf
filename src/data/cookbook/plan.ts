import type { PlanDayEntry } from '../../types/plan.type';
import { pantry } from './pantry';

const CHEDDAR_ID = 173414;
const COOKED_EDAMAME_ID = 168411;

export const plan: PlanDayEntry[] = [
  {
    day: 1,
    meals: [
      { slot: 'breakfast', recipeId: 1 }, // Yogurt and berry bowl
      { slot: 'lunch', recipeId: 9 }, // Red lentil dal
      { slot: 'dinner', recipeId: 14 }, // Lemon chicken
      { slot: 'snack', foodId: pantry.peanuts, grams: 30 },
    ],
  },
  {
    day: 2,
    meals: [
      { slot: 'breakfast', recipeId: 2 }, // Spinach omelette
      { slot: 'lunch', recipeId: 7 }, // Tuna and bean salad
      { slot: 'dinner', recipeId: 18 }, // Tempeh stir-fry
      { slot: 'snack', foodId: pantry.yogurt, grams: 150 },
    ],
  },
  {
    day: 3,
    meals: [
      { slot: 'breakfast', recipeId: 5 }, // Overnight oats
      { slot: 'lunch', recipeId: 11 }, // Turkey lettuce cups
      { slot: 'dinner', recipeId: 15 }, // Roast salmon
      { slot: 'snack', recipeId: 22 }, // Roasted chickpeas
    ],
  },
  {
    day: 4,
    meals: [
      { slot: 'breakfast', recipeId: 5 }, // Overnight oats, second serving
      { slot: 'lunch', recipeId: 8 }, // Chicken souvlaki
      { slot: 'dinner', recipeId: 19 }, // Three-bean chilli
      { slot: 'snack', recipeId: 24 }, // Devilled eggs
    ],
  },
  {
    day: 5,
    meals: [
      { slot: 'breakfast', recipeId: 4 }, // Tofu scramble
      { slot: 'lunch', recipeId: 13 }, // Lentil and feta salad
      { slot: 'dinner', recipeId: 16 }, // Beef stir-fry
      { slot: 'snack', recipeId: 23 }, // Cottage cheese toast
    ],
  },
  {
    day: 6,
    meals: [
      { slot: 'breakfast', recipeId: 6 }, // Bean and egg tacos
      { slot: 'lunch', recipeId: 10 }, // Soba bowl
      { slot: 'dinner', recipeId: 20 }, // Cod stew
      { slot: 'snack', foodId: CHEDDAR_ID, grams: 30 },
    ],
  },
  {
    day: 7,
    meals: [
      { slot: 'breakfast', recipeId: 3 }, // Cottage cheese pancakes
      { slot: 'lunch', recipeId: 12 }, // Prawn fried rice
      { slot: 'dinner', recipeId: 17 }, // Turkey meatballs
      { slot: 'snack', foodId: COOKED_EDAMAME_ID, grams: 80 },
    ],
  },
];
