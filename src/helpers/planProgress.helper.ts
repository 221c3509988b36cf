import type { MealKey, MealProgress, PlanDay } from '../types/plan.type';
import { sumNutrients } from './nutrients.helper';

const isSameMeal = (a: MealKey, b: MealKey) =>
  a.day === b.day && a.slot === b.slot;

export const isMealEaten = (progress: MealProgress[], key: MealKey) =>
  progress.some(record => isSameMeal(record, key) && record.eaten);

export const countEatenMeals = (progress: MealProgress[]) =>
  progress.filter(record => record.eaten).length;

export const listEatenMeals = (
  progress: MealProgress[],
  { day, meals }: PlanDay,
) => meals.filter(({ slot }) => isMealEaten(progress, { day, slot }));

export const sumEatenProtein = (progress: MealProgress[], planDay: PlanDay) =>
  sumNutrients(listEatenMeals(progress, planDay).map(meal => meal.nutrients))
    .proteinG;

export const upsertMealProgress = (
  progress: MealProgress[],
  record: MealProgress,
) => [...progress.filter(other => !isSameMeal(other, record)), record];
