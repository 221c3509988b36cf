// Written by `npm run draw:recipes`.
export const recipeImages: Record<string, number> = {};
