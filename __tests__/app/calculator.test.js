import { fireEvent, screen } from '@testing-library/react-native';
import { readLines } from '../../src/storage/calculatorLines.storage';
import {
  failNextWrite,
  getLineNames,
  launchCalculator,
  pressButton,
  typeText,
} from '../support/calculatorApp';
import { CHICKEN, EGG, MISSING_FOOD } from '../support/calculatorData';
import { settle } from '../support/renderApp';

const getReadout = () => screen.getByTestId('readout');

async function addFood({ foodId }) {
  await pressButton('Add a food');
  fireEvent.press(screen.getByTestId(`food-row-${foodId}`));
  await settle();
}

test('a picked food starts at its usual serving', async () => {
  await launchCalculator();
  await addFood(EGG);
  expect(screen.getByLabelText(/^Grams/)).toHaveDisplayValue('50');
  expect(getReadout()).toHaveTextContent('6.3 g');
});

test('a typed amount updates the total', async () => {
  await launchCalculator({ foods: [CHICKEN, EGG] });
  await typeText(/^Grams of Chicken/, '150,5 g');
  expect(getReadout()).toHaveTextContent('59.3 g');
});

test('the amount field shows a keystroke synchronously', async () => {
  await launchCalculator({ foods: [EGG] });
  fireEvent.changeText(screen.getByLabelText(/^Grams/), '10');
  expect(screen.getByLabelText(/^Grams/)).toHaveProp('value', '10');
  await settle();
});

test('an invalid amount is reported and excluded from the total', async () => {
  await launchCalculator({ foods: [CHICKEN, EGG] });
  await typeText(/^Grams of Chicken/, '5001');
  expect(screen.getByText(/from 1 to 5000 g/)).toBeOnTheScreen();
  expect(screen.getByText(/1 food without a valid amount/)).toBeOnTheScreen();
  expect(getReadout()).toHaveTextContent('12.6 g');
});

test('a missing food is reported and excluded from the total', async () => {
  await launchCalculator({ foods: [MISSING_FOOD, EGG] });
  expect(screen.getByText('Food no longer available')).toBeOnTheScreen();
  expect(screen.getByText('Total protein · 1 food left out')).toBeOnTheScreen();
  expect(getReadout()).toHaveTextContent('12.6 g');
});

test('a failed write is reported and restores the stored amount', async () => {
  await launchCalculator({ foods: [EGG] });
  failNextWrite();
  await typeText(/^Grams/, '250');
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Grams/)).toHaveProp('value', '100');
});

test('Undo restores a removed line at its index', async () => {
  await launchCalculator({ foods: [CHICKEN, EGG] });
  await pressButton(`Remove ${CHICKEN.name}`);
  expect(getLineNames()).toEqual([EGG.name]);
  await pressButton('Undo');
  expect(getLineNames()).toEqual([CHICKEN.name, EGG.name]);
});

test('Undo after Clear all keeps a line added in between', async () => {
  await launchCalculator({ foods: [CHICKEN] });
  await pressButton('Clear all');
  await addFood(EGG);
  await pressButton('Undo');
  expect(getLineNames()).toEqual([CHICKEN.name, EGG.name]);
});

test('the 100th line disables adding and states the limit', async () => {
  await launchCalculator({ foods: Array(99).fill(CHICKEN) });
  await addFood(EGG);
  expect(screen.getByText(/holds up to 100 foods/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a food' })).toBeDisabled();
});

test('an Undo that would exceed 100 lines is refused and offered again', async () => {
  const db = await launchCalculator({ foods: Array(100).fill(CHICKEN) });
  await pressButton('Clear all');
  await addFood(EGG);
  await pressButton('Undo');
  expect(screen.getByText(/holds up to 100 foods/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(await readLines(db)).toMatchObject([EGG]);
});
