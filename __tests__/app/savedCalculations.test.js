import { fireEvent, screen } from '@testing-library/react-native';
import { listCalculations } from '../../src/storage/calculations.storage';
import {
  failNextWrite,
  getLineNames,
  launchCalculator,
  pressButton,
  typeText,
} from '../support/calculatorApp';
import { CHICKEN, EGG } from '../support/calculatorData';
import { settle } from '../support/renderApp';

const listSavedNames = async db =>
  (await listCalculations(db)).map(({ name }) => name);

async function enterName(name) {
  await pressButton('Save');
  await typeText('Name', name);
}

async function saveCalculation(name) {
  await enterName(name);
  await pressButton('Save calculation');
}

test('a saved calculation is listed with its name and total', async () => {
  await launchCalculator({ foods: [CHICKEN, EGG] });
  await saveCalculation('Monday lunch');
  await pressButton('Saved');
  expect(screen.getByTestId('saved-calculation')).toHaveTextContent(
    /Monday lunch43\.6 g protein2 foods/,
  );
});

test.each([
  ['a blank', '  ', 'Type a name first.'],
  ['an oversized', 'x'.repeat(1e5), 'Too long: use at most 60 characters.'],
])('%s name is rejected', async (_description, name, expectedError) => {
  const db = await launchCalculator({ foods: [EGG] });
  await saveCalculation(name);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(await listSavedNames(db)).toEqual([]);
});

test('an invalid amount blocks saving', async () => {
  await launchCalculator({ foods: [EGG] });
  await typeText(/^Grams/, '');
  await pressButton('Save');
  expect(screen.getByText(/^Correct the amount of “Egg/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a double tap saves once', async () => {
  const db = await launchCalculator({ foods: [EGG] });
  await enterName('Snack');
  fireEvent.press(screen.getByText('Save calculation'));
  fireEvent.press(screen.getByText('Save calculation'));
  await settle();
  expect(await listSavedNames(db)).toEqual(['Snack']);
});

test('closing the sheet keeps the typed name', async () => {
  await launchCalculator({ foods: [EGG] });
  await enterName('Snack');
  await pressButton('Close');
  await pressButton('Save');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Snack');
});

test('a failed save can be retried without retyping', async () => {
  const db = await launchCalculator({ foods: [EGG] });
  failNextWrite();
  await saveCalculation('Snack');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  await pressButton('Save calculation');
  expect(await listSavedNames(db)).toEqual(['Snack']);
});

test('the 101st is saved after one is deleted in the sheet', async () => {
  const db = await launchCalculator({ foods: [EGG], savedCount: 100 });
  await saveCalculation('Snack');
  expect(screen.getByText(/Delete one to make room/)).toBeOnTheScreen();
  await pressButton('Delete Meal 99');
  await pressButton('Save calculation');
  const names = await listSavedNames(db);
  expect(names).toHaveLength(100);
  expect(names.slice(0, 3)).toEqual(['Snack', 'Meal 100', 'Meal 98']);
});

test('Undo restores the lines that opening a calculation replaced', async () => {
  await launchCalculator({ foods: [EGG], savedCount: 1 });
  await pressButton('Saved');
  await pressButton(/^Meal 1/);
  expect(getLineNames()).toEqual([CHICKEN.name]);
  await pressButton('Undo');
  expect(getLineNames()).toEqual([EGG.name]);
});

test('Undo restores a deleted calculation', async () => {
  await launchCalculator({ savedCount: 1 });
  await pressButton('Saved');
  await pressButton('Delete Meal 1');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByTestId('saved-calculation')).toHaveTextContent(/Meal 1/);
});
