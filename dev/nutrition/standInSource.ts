import { bundledCatalogue } from '../../src/data/catalogue';
import { createHttpError } from '../../src/services/nutritionError';
import type { NutritionSource } from '../../src/types/nutrition.type';
import { getOriginalId } from '../browser/enlargeCatalogue';
import { buildStandInResponse, type Sr28Record } from './standInResponse';

/** Responds for any catalogue food as USDA does, without an API key or a network. */
export const standInSource: NutritionSource = async fdcId => {
  const [{ foods }, sr28] = await Promise.all([
    bundledCatalogue.load(),
    import('./sr28.generated.json'),
  ]);
  const originalId = getOriginalId(fdcId);
  const food = foods.find(candidate => candidate.fdcId === originalId);
  if (!food) throw createHttpError(404);
  const recordsById: Record<number, unknown> = sr28.default;
  return buildStandInResponse(
    { ...food, fdcId },
    recordsById[originalId] as Sr28Record | undefined,
  );
};
