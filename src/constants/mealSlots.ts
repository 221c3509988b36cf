export const MEAL_SLOTS = {
  breakfast: { label: 'Breakfast', icon: 'cafe' },
  lunch: { label: 'Lunch', icon: 'sunny' },
  dinner: { label: 'Dinner', icon: 'moon' },
  snack: { label: 'Snack', icon: 'nutrition' },
} as const;
