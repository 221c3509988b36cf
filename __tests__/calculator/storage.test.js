import fc from 'fast-check';
import foods from '../../src/data/foods.generated.json';
import { calculateTotals } from '../../src/helpers/calculator.helper';
import { formatGrams } from '../../src/helpers/format.helper';
import {
  countCalculations,
  deleteCalculation,
  insertCalculation,
  listCalculations,
  readCalculation,
} from '../../src/storage/calculations.storage';
import {
  editLines,
  readLines,
  writeAmount,
} from '../../src/storage/calculatorLines.storage';
import {
  CHICKEN,
  createCalculation,
  createLines,
  EGG,
  insertCalculations,
  MISSING_FOOD,
} from '../support/calculatorData';
import { launchDatabase } from '../support/sqlite';

let db;
beforeAll(async () => {
  db = await launchDatabase();
});
beforeEach(() =>
  db.exec('DELETE FROM calculator_lines; DELETE FROM calculations'),
);

describe('working lines', () => {
  test('are read in the order written', async () => {
    const lines = createLines([EGG, CHICKEN, EGG]).reverse();
    await editLines(db, () => lines);
    expect(await readLines(db)).toMatchObject(lines);
  });

  test('store an invalid amount verbatim', async () => {
    await editLines(db, () => createLines([EGG]));
    await writeAmount(db, 'line-0', '1e3');
    await editLines(db, lines => lines);
    expect(await readLines(db)).toMatchObject([{ amountText: '1e3' }]);
  });

  test('keep the name of a food that is missing from the catalogue', async () => {
    await editLines(db, () => createLines([MISSING_FOOD]));
    expect(await readLines(db)).toMatchObject([
      { name: MISSING_FOOD.name, food: null },
    ]);
  });

  test('stop at 100 when two additions overlap', async () => {
    const [firstLine, secondLine, ...existingLines] = createLines(
      Array(101).fill(EGG),
    );
    await editLines(db, () => existingLines);
    const results = await Promise.all([
      editLines(db, lines => [...lines, firstLine]),
      editLines(db, lines => [...lines, secondLine]),
    ]);
    expect(results).toEqual([existingLines, null]);
    expect(await readLines(db)).toMatchObject([...existingLines, firstLine]);
  });
});

describe('saved calculations', () => {
  test.each([
    "Mum's 100% lunch",
    "'); DROP TABLE calculations; --",
    '007',
    '🥚 فطور',
  ])('store the name %j verbatim', async name => {
    const calculation = createCalculation({ name });
    await insertCalculation(db, calculation);
    expect(await readCalculation(db, calculation.id)).toEqual(calculation);
  });

  test('are listed newest first', async () => {
    for (const year of ['2025', '2026', '2024']) {
      await insertCalculation(
        db,
        createCalculation({ id: year, createdAt: `${year}-01-01T00:00:00Z` }),
      );
    }
    const summaries = await listCalculations(db);
    expect(summaries.map(({ id }) => id)).toEqual(['2026', '2025', '2024']);
  });

  test('are paged by offset and limit', async () => {
    await insertCalculations(db, 5);
    const summaries = await listCalculations(db, { offset: 2, limit: 2 });
    expect(summaries.map(({ name }) => name)).toEqual(['Meal 3', 'Meal 2']);
  });

  test('reject the 101st', async () => {
    await insertCalculations(db, 100);
    expect(await insertCalculation(db, createCalculation())).toBe(false);
    expect(await countCalculations(db)).toBe(100);
  });

  test('return the deleted calculation', async () => {
    const calculation = createCalculation();
    await insertCalculation(db, calculation);
    expect(await deleteCalculation(db, calculation.id)).toEqual(calculation);
    expect(await countCalculations(db)).toBe(0);
  });

  test('use the food with the most protein as the main food', async () => {
    const lines = [
      { ...CHICKEN, grams: 10 },
      { ...EGG, grams: 100 },
      { ...MISSING_FOOD, grams: 500 },
    ];
    await insertCalculation(db, createCalculation({ lines }));
    const [{ mainFood }] = await listCalculations(db);
    expect(mainFood.fdcId).toBe(EGG.foodId);
  });

  test('are listed when every food is missing', async () => {
    const lines = [{ ...MISSING_FOOD, grams: 50 }];
    await insertCalculation(db, createCalculation({ lines }));
    expect(await listCalculations(db)).toMatchObject([
      { lineCount: 1, missingFoodCount: 1, proteinG: 0, mainFood: null },
    ]);
  });

  test('are listed with the same total as the calculator displays', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.record({
            food: fc.nat(foods.length - 1).map(index => foods[index]),
            grams: fc
              .integer({ min: 10, max: 50_000 })
              .map(tenths => tenths / 10),
          }),
          { minLength: 1, maxLength: 100, size: 'max' },
        ),
        async amounts => {
          const calculation = createCalculation({
            lines: amounts.map(({ food, grams }) => ({
              foodId: food.fdcId,
              name: food.name,
              grams,
            })),
          });
          const { total } = calculateTotals(
            amounts.map(({ food, grams }) => ({
              food,
              amountText: String(grams),
            })),
          );
          await insertCalculation(db, calculation);
          const [{ proteinG }] = await listCalculations(db);
          await deleteCalculation(db, calculation.id);
          expect(formatGrams(proteinG)).toBe(formatGrams(total.proteinG));
        },
      ),
      { seed: 8, numRuns: 50 },
    ));
});
