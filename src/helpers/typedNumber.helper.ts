import { roundTo } from './format.helper';

/** What a field holds. An empty one is no error: its form decides when it is needed. */
export type TypedNumber =
  | { kind: 'empty' }
  | { kind: 'number'; value: number }
  | { kind: 'invalid'; message: string };

const UNITS = {
  g: { name: 'grams', written: /^(g|gr|gms?|gram(me)?s?)$/ },
  kg: { name: 'kilograms', written: /^(kg|kilo|kilogram(me)?)s?$/ },
  lb: { name: 'pounds', written: /^(lb|pound)s?$/ },
  cm: { name: 'centimetres', written: /^(cm|centimet(re|er))s?$/ },
  ft: { name: 'feet', written: /^(ft|foot|feet|')$/ },
  in: { name: 'inches', written: /^(ins?|inch(es)?|"|'')$/ },
};

export type TypedUnit = keyof typeof UNITS;

const MAX_LENGTH = 30;

/** The zeros of the digits that phone keypads type: Arabic, Persian, Devanagari, Bengali and full-width. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

function plainDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find(first => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Undoes what keyboards and pasting do to a number. Unicode's own folding would turn 10² into 102. */
export const plainTyping = (text: string) =>
  text
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[^ -~]/g, plainDigit)
    .trim()
    .toLowerCase();

export const invalidNumber = (message: string): TypedNumber => ({
  kind: 'invalid',
  message,
});

/** 1,500 and 1.500 are fifteen hundred in some countries, and one and a half in others. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Writes a number so that it is read back: 1.125 gains a fourth decimal. */
export function asTyped(value: number): string {
  const text = String(roundTo(value, 6));
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

/** Reads digits, points and commas. Either mark may be the decimal one. */
function readFigures(figures: string): TypedNumber {
  const asDecimal = Number(figures.replace(',', '.'));
  if (AMBIGUOUS.test(figures))
    return invalidNumber(
      `That could mean two things. Type ${figures.replace(/\D/, '')} or ${asTyped(asDecimal)}.`,
    );
  if (!Number.isNaN(asDecimal)) return { kind: 'number', value: asDecimal };

  // With both marks, as in 1,500.5 and 1.500,5, the first can only be for thousands.
  const grouped = figures.match(/^([1-9]\d{0,2})([.,])(\d{3})(?!\2)[.,](\d*)$/);
  if (!grouped) return invalidNumber('Use one decimal point or comma at most.');
  const [, thousands, , units, decimals] = grouped;
  return { kind: 'number', value: Number(`${thousands}${units}.${decimals}`) };
}

/** Reads a number as people type it, with or without its unit. It never guesses. */
export function parseTypedNumber(text: string, unit: TypedUnit): TypedNumber {
  if (text.trim().length > MAX_LENGTH)
    return invalidNumber('That is too long for a number.');
  const plain = plainTyping(text);
  if (plain === '') return { kind: 'empty' };
  if (/^-\s*[.,]?\d/.test(plain))
    return invalidNumber("The number can't be negative.");

  const [, figures = '', suffix] =
    plain.match(/^([\d.,]+)(?:\s*([a-z'"]+)\.?)?$/) ?? [];
  if (!/\d/.test(figures))
    return invalidNumber(
      /\d\s+\d/.test(plain)
        ? 'Enter one number, without spaces.'
        : 'Enter a number, using only digits and a decimal point.',
    );
  if (suffix && !UNITS[unit].written.test(suffix))
    return invalidNumber(`Enter ${UNITS[unit].name}, not “${suffix}”.`);
  return readFigures(figures);
}

/** Turns a number outside the range into an error. */
export const withinRange = (
  typed: TypedNumber,
  { min, max }: { min: number; max: number },
  message: string,
): TypedNumber =>
  typed.kind === 'number' && (typed.value < min || typed.value > max)
    ? invalidNumber(message)
    : typed;

export const GRAMS_RANGE = { min: 1, max: 5000 } as const;
export const GRAMS_WANTED = `Enter an amount from ${GRAMS_RANGE.min} to ${GRAMS_RANGE.max} g.`;

/** Reads the weight of a food. */
export const parseGrams = (text: string) =>
  withinRange(parseTypedNumber(text, 'g'), GRAMS_RANGE, GRAMS_WANTED);
