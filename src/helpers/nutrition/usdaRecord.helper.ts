import * as v from 'valibot';
import type { UsdaRecord } from '../../types/nutrition.type';

const MAX_NUTRIENT_COUNT = 1000;
const MAX_PORTION_COUNT = 100;

const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(200));
const QuantitySchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1e7));

// An invalid optional field is treated as absent.
const OptionalTextSchema = v.fallback(v.optional(TextSchema), undefined);
const OptionalQuantitySchema = v.fallback(
  v.optional(QuantitySchema),
  undefined,
);

/** Creates an array schema that drops invalid items instead of failing. */
const createLenientArraySchema = <Schema extends v.GenericSchema>(
  itemSchema: Schema,
  maxLength: number,
) =>
  v.pipe(
    v.array(v.unknown()),
    v.maxLength(maxLength),
    v.transform(items =>
      items.flatMap(item => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );

// Heading rows such as "Minerals" have no amount, so this schema drops them too.
const NutrientSchema = v.object({
  nutrient: v.object({
    number: OptionalTextSchema,
    name: TextSchema,
    rank: OptionalQuantitySchema,
    unitName: TextSchema,
  }),
  amount: QuantitySchema,
});

const PortionSchema = v.object({
  sequenceNumber: OptionalQuantitySchema,
  portionDescription: OptionalTextSchema,
  amount: OptionalQuantitySchema,
  modifier: OptionalTextSchema,
  gramWeight: v.pipe(QuantitySchema, v.minValue(0.01)),
});

const RecordSchema = v.object({
  fdcId: v.number(),
  foodNutrients: v.pipe(
    createLenientArraySchema(NutrientSchema, MAX_NUTRIENT_COUNT),
    v.nonEmpty(),
  ),
  foodPortions: v.fallback(
    createLenientArraySchema(PortionSchema, MAX_PORTION_COUNT),
    [],
  ),
});

/** Returns the valid part of `body`, or null if it is not a record of `fdcId`. */
export function parseUsdaRecord(
  body: unknown,
  fdcId: number,
): UsdaRecord | null {
  const result = v.safeParse(RecordSchema, body);
  return result.success && result.output.fdcId === fdcId ? result.output : null;
}
