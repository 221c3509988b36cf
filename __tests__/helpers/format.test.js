import { content } from '../../src/data/content';
import { bandOf } from '../../src/helpers/band.helper';
import {
  formatFibre,
  formatGrams,
  formatNumber,
  formatProteinPer100g,
} from '../../src/helpers/format.helper';
import { nutrientsIn, sumNutrients } from '../../src/helpers/nutrients.helper';

test.each([
  [88.32, 'high26'],
  [26, 'high26'],
  [25.99, 'mid10'],
  [10, 'mid10'],
  [9.99, 'low5'],
  [5, 'low5'],
  [4.99, 'veryLow'],
  [0, 'veryLow'],
])('%d g is in band %s', (grams, band) => expect(bandOf(grams)).toBe(band));

test('no printed figure contradicts its band', () => {
  expect(formatProteinPer100g(9.99)).toBe('9.99');
  expect(formatProteinPer100g(31.02)).toBe('31.0');
  const contradicting = content.foods.filter(
    ({ proteinPer100g: grams }) =>
      bandOf(Number(formatProteinPer100g(grams))) !== bandOf(grams),
  );
  expect(contradicting).toEqual([]);
});

test('halves round up, and thousands are grouped', () => {
  expect(formatGrams(1.45)).toBe('1.5 g');
  expect(formatNumber(1.005, 2)).toBe('1.01');
  expect(formatNumber(1234567.12345, 4)).toBe('1,234,567.1235');
});

test('unknown fibre is never shown as zero', () => {
  const food = { proteinPer100g: 20, energyKcal: 100, fatG: 1, carbG: 2 };
  const known = nutrientsIn({ ...food, fibreG: 4 }, 150);
  const unknown = nutrientsIn({ ...food, fibreG: null }, 150);
  expect(formatFibre(sumNutrients([known, known]))).toBe('12.0 g');
  expect(formatFibre(sumNutrients([known, unknown]))).toBe('at least 6.0 g');
  expect(formatFibre(sumNutrients([unknown, unknown]))).toBe('Not reported');
});
