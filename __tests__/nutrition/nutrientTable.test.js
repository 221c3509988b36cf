import { buildNutrientSections } from '../../src/helpers/nutrition/nutrientTable.helper';
import { parseUsdaRecord } from '../../src/helpers/nutrition/usdaRecord.helper';
import {
  createNutrient,
  createProtein,
  createResponse,
  FIXTURE_ID,
} from '../support/usdaFixtures';

const IRON = createNutrient('303', 5400, 'Iron, Fe', 'mg', 2);
const CALCIUM = createNutrient('301', 5300, 'Calcium, Ca', 'mg', 40);

const buildSections = (...foodNutrients) =>
  buildNutrientSections(
    parseUsdaRecord(createResponse({ foodNutrients }), FIXTURE_ID),
  );

const buildRows = (...nutrients) =>
  buildSections(...nutrients).flatMap(section => section.rows);

const buildLabels = (...nutrients) =>
  buildRows(...nutrients).map(row => row.label);

test('assigns each nutrient to a section by rank', () => {
  const sections = buildSections(
    createNutrient('262', 18300, 'Caffeine', 'mg', 3),
    createNutrient('504', 16600, 'Leucine', 'g', 1),
    createNutrient('601', 15700, 'Cholesterol', 'mg', 5),
    createNutrient('418', 7300, 'Vitamin B-12', 'µg', 1),
    IRON,
    createProtein(20),
  );
  expect(sections.map(({ title, rows }) => [title, rows[0].label])).toEqual([
    ['Main nutrients', 'Protein'],
    ['Minerals', 'Iron'],
    ['Vitamins', 'Vitamin B12'],
    ['Fats', 'Cholesterol'],
    ['Amino acids', 'Leucine'],
    ['Other', 'Caffeine'],
  ]);
});

test('sorts a section by rank', () => {
  expect(buildLabels(IRON, CALCIUM)).toEqual(['Calcium', 'Iron']);
});

test('distinguishes the two Energy rows', () => {
  expect(
    buildRows(
      createNutrient('268', 400, 'Energy', 'kJ', 418),
      createNutrient('208', 300, 'Energy', 'kcal', 100),
    ),
  ).toMatchObject([
    { label: 'Energy', per100g: 100, unit: 'kcal' },
    { label: 'Energy in kilojoules', per100g: 418, unit: 'kJ' },
  ]);
});

test.each(['16:0', 'SFA 16:0'])('labels "%s" by its nutrient number', name => {
  expect(buildRows(createNutrient('613', 10700, name, 'g', 1))).toMatchObject([
    { label: 'Palmitic acid (16:0)', isNested: true },
  ]);
});

test('accepts a nutrient with only a name and a unit', () => {
  expect(
    buildSections({ nutrient: { name: 'Protein', unitName: 'g' }, amount: 31 }),
  ).toMatchObject([{ title: 'Main nutrients', rows: [{ per100g: 31 }] }]);
});

test('keeps the first of two rows with the same number', () => {
  expect(buildRows(createProtein(20), createProtein(5))).toMatchObject([
    { per100g: 20 },
  ]);
});

test.each([
  ['a heading', createNutrient('300', 5200, 'Minerals', 'mg')],
  ['a null amount', { ...IRON, amount: null }],
  ['a string amount', { ...IRON, amount: '2' }],
  ['a negative amount', { ...IRON, amount: -1 }],
  ['an infinite amount', { ...IRON, amount: Infinity }],
  ['a missing nutrient', { amount: 2 }],
  ['null', null],
])('drops only the row with %s', (_, invalidRow) => {
  expect(buildLabels(invalidRow, CALCIUM)).toEqual(['Calcium']);
});
