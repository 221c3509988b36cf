import { screen } from '@testing-library/react-native';
import { pantry } from '../../src/data/cookbook/pantry';
import { listGroceryItems } from '../../src/storage/grocery.storage';
import { writeSettings } from '../../src/storage/settings.storage';
import { doublePressControl, pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { connect, launchDatabase } from '../support/sqlite';

const ADD_INGREDIENTS = 'Add ingredients to grocery';
const WRITE_FAILURE = "Couldn't save that change. Please try again.";

const connection = connect();
let db;

beforeAll(async () => {
  db = await launchDatabase(connection);
});
beforeEach(() =>
  db.exec(`
    PRAGMA query_only = OFF;
    DROP TRIGGER IF EXISTS reject_honey;
    DELETE FROM grocery_items;
    DELETE FROM plan_progress;
    DELETE FROM settings;
  `),
);

const launchApp = () => renderApp({ openDatabase: async () => connection });

test.each([
  ['Recipes', '24 recipes'],
  ['Plan', 'Day 1 protein'],
])(
  '%s recovers from a failed read with Retry',
  async (tabName, expectedText) => {
    await launchApp();
    jest
      .spyOn(connection, 'getAllAsync')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressControl('tab', tabName);
    await pressControl('button', 'Retry');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a stored day that is not in the plan falls back to day 1', async () => {
  await writeSettings(db, { planDay: 9 });
  await launchApp();
  await pressControl('tab', 'Plan');
  expect(screen.getByTestId('plan-day-1')).toBeSelected();
});

describe('recipe detail', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('tab', 'Recipes');
    await pressControl('button', /^Lemon chicken with quinoa/);
  });

  test('a double press adds the amounts once', async () => {
    await doublePressControl('button', ADD_INGREDIENTS);
    expect(await listGroceryItems(db)).toContainEqual(
      expect.objectContaining({
        foodId: pantry.chicken,
        quantityText: '300 g',
      }),
    );
  });

  test('Undo removes the ingredients and restores the button', async () => {
    await pressControl('button', ADD_INGREDIENTS);
    await pressControl('button', 'Undo');
    expect(await listGroceryItems(db)).toEqual([]);
    expect(screen.getByText(ADD_INGREDIENTS)).toBeOnTheScreen();
  });

  test('a write that fails on one ingredient adds none', async () => {
    await db.exec(`
      CREATE TRIGGER reject_honey BEFORE INSERT ON grocery_items
      WHEN NEW.foodId = ${pantry.honey}
      BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END
    `);
    await pressControl('button', ADD_INGREDIENTS);
    expect(await listGroceryItems(db)).toEqual([]);
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByText(ADD_INGREDIENTS)).toBeOnTheScreen();
  });
});

describe('plan with lunch ticked', () => {
  const getCheckbox = name => screen.getByRole('checkbox', { name });

  beforeEach(async () => {
    await launchApp();
    await pressControl('tab', 'Plan');
    await pressControl('checkbox', 'Lunch eaten');
  });

  test('a double press on a checkbox restores its state', async () => {
    await doublePressControl('checkbox', 'Lunch eaten');
    expect(getCheckbox('Lunch eaten')).toBeChecked();
  });

  test('a failed tick is reported and rolled back', async () => {
    await db.exec('PRAGMA query_only = ON');
    await pressControl('checkbox', 'Dinner eaten');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(getCheckbox('Dinner eaten')).not.toBeChecked();
  });

  test('a failed reset is reported and rolled back', async () => {
    await db.exec('PRAGMA query_only = ON');
    await pressControl('button', 'Reset week');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(getCheckbox('Lunch eaten')).toBeChecked();
  });

  test('one Undo reverses a double press on Reset week', async () => {
    await doublePressControl('button', 'Reset week');
    await pressControl('button', 'Undo');
    expect(getCheckbox('Lunch eaten')).toBeChecked();
  });
});
