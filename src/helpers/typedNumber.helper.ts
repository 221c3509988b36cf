import { roundTo } from './format.helper';

/** The parse result of a numeric field. `empty` is not an error: the form decides whether a value is required. */
export type TypedNumber =
  | { kind: 'empty' }
  | { kind: 'number'; value: number }
  | { kind: 'invalid'; message: string };

const UNITS = {
  g: { name: 'grams', pattern: /^(g|gr|gms?|gram(me)?s?)$/ },
  kg: { name: 'kilograms', pattern: /^(kg|kilo|kilogram(me)?)s?$/ },
  lb: { name: 'pounds', pattern: /^(lb|pound)s?$/ },
  cm: { name: 'centimetres', pattern: /^(cm|centimet(re|er))s?$/ },
  ft: { name: 'feet', pattern: /^(ft|foot|feet|')$/ },
  in: { name: 'inches', pattern: /^(ins?|inch(es)?|"|'')$/ },
};

export type TypedUnit = keyof typeof UNITS;

const MAX_LENGTH = 30;

/** The digit zero in the scripts of phone keypads: Arabic, Persian, Devanagari, Bengali and full-width. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    first => code >= first && code <= first + 9,
  );
  return zero === undefined ? character : String(code - zero);
}

/** Strips invisible characters and maps digits and punctuation to ASCII. NFKC is unsuitable: it maps 10² to 102. */
export const normaliseInput = (text: string) =>
  text
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[^ -~]/g, toAsciiDigit)
    .trim()
    .toLowerCase();

export const createParseError = (message: string): TypedNumber => ({
  kind: 'invalid',
  message,
});

/** 1,500 and 1.500 are fifteen hundred in some countries, and one and a half in others. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Formats `value` so that `parseTypedNumber` accepts it: the ambiguous 1.125 becomes "1.1250". */
export function formatForInput(value: number): string {
  const text = String(roundTo(value, 6));
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

/** Parses digits, points and commas. Either mark may be the decimal separator. */
function parseNumeral(numeral: string): TypedNumber {
  const asDecimal = Number(numeral.replace(',', '.'));
  if (AMBIGUOUS.test(numeral))
    return createParseError(
      `That could mean two things. Type ${numeral.replace(/\D/, '')} or ${formatForInput(asDecimal)}.`,
    );
  if (!Number.isNaN(asDecimal)) return { kind: 'number', value: asDecimal };

  // With both marks, as in 1,500.5 and 1.500,5, the first can only be for thousands.
  const grouped = numeral.match(/^([1-9]\d{0,2})([.,])(\d{3})(?!\2)[.,](\d*)$/);
  if (!grouped)
    return createParseError('Use one decimal point or comma at most.');
  const [, thousands, , units, decimals] = grouped;
  return { kind: 'number', value: Number(`${thousands}${units}.${decimals}`) };
}

/** Parses `text` with an optional `unit` suffix. Ambiguous input is an error. */
export function parseTypedNumber(text: string, unit: TypedUnit): TypedNumber {
  if (text.trim().length > MAX_LENGTH)
    return createParseError('That is too long for a number.');
  const normalised = normaliseInput(text);
  if (normalised === '') return { kind: 'empty' };
  if (/^-\s*[.,]?\d/.test(normalised))
    return createParseError("The number can't be negative.");

  const [, numeral = '', suffix] =
    normalised.match(/^([\d.,]+)(?:\s*([a-z'"]+)\.?)?$/) ?? [];
  if (!/\d/.test(numeral))
    return createParseError(
      /\d\s+\d/.test(normalised)
        ? 'Enter one number, without spaces.'
        : 'Enter a number, using only digits and a decimal point.',
    );
  if (suffix && !UNITS[unit].pattern.test(suffix))
    return createParseError(`Enter ${UNITS[unit].name}, not “${suffix}”.`);
  return parseNumeral(numeral);
}

/** Returns an error with `message` if the value is outside `min` to `max`, inclusive. */
export const validateRange = (
  typed: TypedNumber,
  { min, max }: { min: number; max: number },
  message: string,
): TypedNumber =>
  typed.kind === 'number' && (typed.value < min || typed.value > max)
    ? createParseError(message)
    : typed;

const GRAMS_RANGE = { min: 1, max: 5000 } as const;
export const GRAMS_RANGE_MESSAGE = `Enter an amount from ${GRAMS_RANGE.min} to ${GRAMS_RANGE.max} g.`;

/** Parses a food amount within `GRAMS_RANGE`. */
export const parseGrams = (text: string) =>
  validateRange(parseTypedNumber(text, 'g'), GRAMS_RANGE, GRAMS_RANGE_MESSAGE);
