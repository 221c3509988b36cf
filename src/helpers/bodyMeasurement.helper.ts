import type { Units } from '../types/settings.type';
import { roundTo } from './format.helper';
import {
  createParseError,
  parseTypedNumber,
  normaliseInput,
  validateRange,
  type TypedNumber,
  type TypedUnit,
} from './typedNumber.helper';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const KG_PER_POUND = 0.4536;

const HEIGHT_RANGE_CM = { min: 50, max: 250 };
const WEIGHT_RANGE_KG = { min: 10, max: 400 };

export type MeasurementKey = 'heightCm' | 'weightKg';

/** Converts between a stored metric value and one text per field. */
interface MeasurementFormat {
  fields: { label: string; unit: TypedUnit }[];
  formatValue(metricValue: number): string[];
  /** Returns the unrounded metric value, so converting back reproduces the input. */
  parseTexts(texts: string[]): TypedNumber;
}

/** Keeps a value with at most two decimals as typed. Rounds any other to one decimal. */
function roundForDisplay(value: number): number {
  const isExactAtTwoDecimals = roundTo(value, 2) === roundTo(value, 6);
  return roundTo(value, isExactAtTwoDecimals ? 2 : 1);
}

const multiplyParsed = (parsed: TypedNumber, factor: number): TypedNumber =>
  parsed.kind === 'number'
    ? { kind: 'number', value: parsed.value * factor }
    : parsed;

/** Either field may be empty: "6 ft" and "69 in" are both complete heights. */
function parseTotalInches(feetText: string, inchesText: string): TypedNumber {
  // "5.9" feet is ambiguous: 5 ft 9 in, or 5 ft 10.8 in.
  const hasTwoDigitGroups = /\d\D+\d/.test(normaliseInput(feetText));
  if (hasTwoDigitGroups)
    return createParseError(
      'Enter whole feet, and the inches in the next box.',
    );

  const feet = parseTypedNumber(feetText, 'ft');
  const inches = parseTypedNumber(inchesText, 'in');
  if (feet.kind === 'invalid') return feet;
  if (feet.kind === 'empty' || inches.kind === 'invalid') return inches;

  const extraInches = inches.kind === 'number' ? inches.value : 0;
  if (feet.value > 0 && extraInches >= INCHES_PER_FOOT)
    return createParseError('Enter fewer than 12 inches beside the feet.');
  return { kind: 'number', value: feet.value * INCHES_PER_FOOT + extraInches };
}

const metricHeight: MeasurementFormat = {
  fields: [{ label: 'Height', unit: 'cm' }],
  formatValue: heightCm => [String(roundForDisplay(heightCm))],
  parseTexts: ([text]) =>
    validateRange(
      parseTypedNumber(text, 'cm'),
      HEIGHT_RANGE_CM,
      'Enter a height from 50 to 250 cm.',
    ),
};

const metricWeight: MeasurementFormat = {
  fields: [{ label: 'Weight', unit: 'kg' }],
  formatValue: weightKg => [String(roundForDisplay(weightKg))],
  parseTexts: ([text]) =>
    validateRange(
      parseTypedNumber(text, 'kg'),
      WEIGHT_RANGE_KG,
      'Enter a weight from 10 to 400 kg.',
    ),
};

const imperialHeight: MeasurementFormat = {
  fields: [
    { label: 'Height, feet', unit: 'ft' },
    { label: 'Height, inches', unit: 'in' },
  ],
  formatValue(heightCm) {
    // Rounding before the split prevents "5 ft 12 in".
    const totalInches = roundForDisplay(heightCm / CM_PER_INCH);
    const feet = Math.floor(totalInches / INCHES_PER_FOOT);
    const inches = roundForDisplay(totalInches % INCHES_PER_FOOT);
    return [String(feet), String(inches)];
  },
  parseTexts: ([feetText, inchesText]) =>
    validateRange(
      multiplyParsed(parseTotalInches(feetText, inchesText), CM_PER_INCH),
      HEIGHT_RANGE_CM,
      'Enter a height from 1 ft 7.7 in to 8 ft 2.4 in.',
    ),
};

const imperialWeight: MeasurementFormat = {
  fields: [{ label: 'Weight', unit: 'lb' }],
  formatValue: weightKg => [String(roundForDisplay(weightKg / KG_PER_POUND))],
  parseTexts: ([text]) =>
    validateRange(
      multiplyParsed(parseTypedNumber(text, 'lb'), KG_PER_POUND),
      WEIGHT_RANGE_KG,
      'Enter a weight from 22.1 to 881.8 lb.',
    ),
};

export const MEASUREMENT_FORMATS: Record<
  Units,
  Record<MeasurementKey, MeasurementFormat>
> = {
  metric: { heightCm: metricHeight, weightKg: metricWeight },
  imperial: { heightCm: imperialHeight, weightKg: imperialWeight },
};

/** Formats `weightKg` as the BMI form displays it: "81 kg" or "187 lb". */
export function formatBodyWeight(weightKg: number, units: Units): string {
  const { fields, formatValue } = MEASUREMENT_FORMATS[units].weightKg;
  return `${formatValue(weightKg)[0]} ${fields[0].unit}`;
}
