import axios from 'axios';
import type { NutritionSource } from '../types/nutrition.type';
import { createHttpError, NutritionError } from './nutritionError';

const DEFAULT_BASE_URL = 'https://api.nal.usda.gov/fdc/v1';

/** Creates the FoodData Central client. An empty `baseUrl` selects USDA's own. */
export function createUsdaSource(
  apiKey: string,
  baseUrl?: string,
): NutritionSource {
  const client = axios.create({
    baseURL: baseUrl || DEFAULT_BASE_URL,
    params: { api_key: apiKey.trim() },
    validateStatus: null,
  });
  return async (fdcId, signal) => {
    const { status, data } = await client
      .get<unknown>(`/food/${fdcId}`, { signal })
      .catch(() => {
        // An AxiosError contains the API key, so it is neither rethrown nor set as the cause.
        throw new NutritionError('network');
      });
    if (status !== 200) throw createHttpError(status);
    return data;
  };
}
