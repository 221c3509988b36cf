import fc from 'fast-check';
import {
  formatForInput,
  parseGrams,
  parseTypedNumber,
} from '../../src/helpers/typedNumber.helper';

const SEEDED = { seed: 5, numRuns: 500 };
const number = value => ({ kind: 'number', value });

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 150 ', 150],
  ['150 g', 150],
  ['150G', 150],
  ['150 grams', 150],
  ['150 g.', 150],
  ['150\u00a0g\n', 150],
  ['\u200e150\u200b', 150],
  ['150.', 150],
  ['150,', 150],
  ['.5', 0.5],
  ['007', 7],
  ['0.500', 0.5],
  ['28,35', 28.35],
  ['1234.500', 1234.5],
  ['1,500.5', 1500.5],
  ['1.500,5', 1500.5],
  ['１５０', 150],
  ['١٥٠٫٥', 150.5],
  ['۱۵۰', 150],
  ['१५०', 150],
])('%j is read as %d', (text, value) =>
  expect(parseTypedNumber(text, 'g')).toEqual(number(value)),
);

test.each([
  ['1,500', 'Type 1500 or 1.5.'],
  ['1.500', 'Type 1500 or 1.5.'],
  ['1,000 g', 'Type 1000 or 1.'],
  ['1.125', 'Type 1125 or 1.1250.'],
  ['1e3', 'only digits'],
  ['0x10', 'only digits'],
  ['0b11', 'only digits'],
  ['Infinity', 'only digits'],
  ['1_000', 'only digits'],
  ['10²', 'only digits'],
  ['1½', 'only digits'],
  ['1/2', 'only digits'],
  ['100-150', 'only digits'],
  ['.', 'only digits'],
  ['g', 'only digits'],
  ['1,5,2', 'one decimal point or comma'],
  ['1..5', 'one decimal point or comma'],
  ['1,500,5', 'one decimal point or comma'],
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['2 400 g', 'without spaces'],
  ['1 kg', 'Enter grams, not “kg”.'],
  ['5oz', 'Enter grams, not “oz”.'],
])('%j is refused: %s', (text, message) =>
  expect(parseTypedNumber(text, 'g')).toEqual({
    kind: 'invalid',
    message: expect.stringContaining(message),
  }),
);

test('a huge paste is refused', () =>
  expect(parseTypedNumber('9'.repeat(1e6), 'g').message).toMatch(/too long/));

test.each(['', '  ', '\u200b'])('%j is empty, not an error', text =>
  expect(parseGrams(text)).toEqual({ kind: 'empty' }),
);

test.each([
  ['81 kilos', 'kg', 81],
  ['187lbs', 'lb', 187],
  ['180 CM', 'cm', 180],
  ['5’', 'ft', 5],
  ['9”', 'in', 9],
])('%j is read in a field of %s', (text, unit, value) =>
  expect(parseTypedNumber(text, unit)).toEqual(number(value)),
);

test('grams run from 1 to 5000', () => {
  expect(['1', '5000'].map(parseGrams)).toEqual([number(1), number(5000)]);
  for (const text of ['0', '0.99', '5000.01'])
    expect(parseGrams(text).message).toBe('Enter an amount from 1 to 5000 g.');
});

test('a written number is read back, with either mark and with its unit', () =>
  fc.assert(
    fc.property(
      fc.nat(5_000_000),
      fc.constantFrom('.', ','),
      fc.constantFrom('', 'g', ' g ', ' Grams'),
      (thousandths, mark, unit) => {
        const value = thousandths / 1000;
        const text = formatForInput(value).replace('.', mark) + unit;
        expect(parseTypedNumber(text, 'g')).toEqual(number(value));
      },
    ),
    SEEDED,
  ));

test('swapping points and commas never changes the reading', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^[0159.,]{0,8}$/), text => {
      const swapped = text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));
      expect(parseGrams(swapped)).toEqual(parseGrams(text));
    }),
    SEEDED,
  ));

test('whatever is read has the digits that were typed', () =>
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9.,ex +-]{1,7}$/), text => {
      const typed = parseTypedNumber(text, 'g');
      fc.pre(typed.kind === 'number');
      const digits = figures =>
        figures.replace(/\D/g, '').replace(/^0+|0+$/g, '');
      expect(digits(typed.value.toFixed(7))).toBe(digits(text));
    }),
    SEEDED,
  ));
