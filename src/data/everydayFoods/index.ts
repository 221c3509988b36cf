import type { EverydayEntry } from '../../types/food.type';

export const everydayFoods: EverydayEntry[] = [];
