import type { NutritionErrorCode } from '../types/nutrition.type';

/** Holds only an error code, so it cannot leak the API key. */
export class NutritionError extends Error {
  constructor(readonly code: NutritionErrorCode) {
    super(`Nutrition request failed: ${code}`);
  }
}

const ERROR_CODES_BY_STATUS: Record<number, NutritionErrorCode> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'notFound',
  429: 'rateLimited',
};

export const createHttpError = (status: number) =>
  new NutritionError(ERROR_CODES_BY_STATUS[status] ?? 'httpError');
