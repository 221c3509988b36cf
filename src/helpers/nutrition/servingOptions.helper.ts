import type {
  ServingOption,
  UsdaPortion,
  UsdaRecord,
} from '../../types/nutrition.type';
import { formatWeight, roundTo } from '../format.helper';
import { describeServing } from '../serving.helper';

const PLAIN_WEIGHT_PATTERN = /^[\d.]+ (g|grams?)$/;

const createWeightOption = (grams: number): ServingOption => ({
  label: formatWeight(grams),
  grams,
});

function getPortionName({ portionDescription, amount, modifier }: UsdaPortion) {
  if (portionDescription) return portionDescription;
  // Some SR Legacy portions have a valid gramWeight but an amount of 0.
  return amount && modifier ? `${roundTo(amount, 3)} ${modifier}` : modifier;
}

function createPortionOption(portion: UsdaPortion): ServingOption {
  const name = getPortionName(portion)?.replace(/\s+/g, ' ');
  const grams = portion.gramWeight;
  if (!name || PLAIN_WEIGHT_PATTERN.test(name))
    return createWeightOption(grams);
  return { label: describeServing({ label: name, grams }), grams };
}

/** Lists 100 g, 1 g and then the portions by `sequenceNumber`, without duplicates. */
export function listServingOptions({
  foodPortions,
}: UsdaRecord): ServingOption[] {
  const options = [
    createWeightOption(100),
    createWeightOption(1),
    ...[...foodPortions]
      .sort((a, b) => (a.sequenceNumber ?? 0) - (b.sequenceNumber ?? 0))
      .map(createPortionOption),
  ];
  return [...new Map(options.map(option => [option.label, option])).values()];
}
