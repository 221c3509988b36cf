import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createHttpError,
  NutritionError,
} from '../../src/services/nutritionError';
import { pressControl, pressElement } from '../support/controls';
import { createConnection, fetchStandInResponse } from '../support/nutrition';
import { renderApp, settle } from '../support/renderApp';
import { connect } from '../support/sqlite';

const OFFLINE_MESSAGE = 'Full nutrition needs a connection';
const ERROR_MESSAGE = "Couldn't load details";

let database;
let nutritionSource;
let connection;
let now;

beforeEach(async () => {
  database = connect();
  nutritionSource = jest.fn(fetchStandInResponse);
  connection = createConnection();
  now = new Date(2026, 0, 5, 12);
  await renderApp({
    openDatabase: async () => database,
    nutritionSource,
    connection,
    clock: () => now,
  });
});

const pressButton = name => pressControl('button', name);
const openFood = () => pressElement(screen.getByText('Soy protein isolate'));
const getProteinRow = () => screen.getByTestId('nutrient-203');
const stallNextRequest = () =>
  nutritionSource.mockReturnValueOnce(new Promise(() => {}));

async function setOnline(isOnline) {
  act(() => connection.setOnline(isOnline));
  await settle();
}

test('selecting a serving scales the table', async () => {
  await openFood();
  await pressButton(/^Serving/);
  await pressElement(screen.getByText('1 oz (28.35 g)'));
  expect(getProteinRow()).toHaveTextContent('Protein25.0 g');
});

test('going back aborts the request', async () => {
  stallNextRequest();
  await openFood();
  const [, signal] = nutritionSource.mock.lastCall;
  expect(signal.aborted).toBe(false);
  await pressButton('Back');
  expect(signal.aborted).toBe(true);
});

test('a load interrupted by another screen restarts on return', async () => {
  stallNextRequest();
  await openFood();
  await pressButton('Set your daily reference');
  await pressButton('Back');
  expect(getProteinRow()).toBeOnTheScreen();
});

test('a 429 is not retried after a delay, a reconnection or a refocus', async () => {
  nutritionSource.mockRejectedValue(createHttpError(429));
  await openFood();
  await act(() => jest.advanceTimersByTimeAsync(600_000));
  await setOnline(false);
  await setOnline(true);
  await pressButton('Set your daily reference');
  await pressButton('Back');
  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
  expect(nutritionSource).toHaveBeenCalledTimes(1);
});

test('a request that failed as the connection dropped reloads on reconnection', async () => {
  nutritionSource.mockRejectedValueOnce(new NutritionError('network'));
  await openFood();
  await setOnline(false);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  await setOnline(true);
  expect(getProteinRow()).toBeOnTheScreen();
});

test('Retry loads even if the phone wrongly reports offline', async () => {
  await setOnline(false);
  await openFood();
  await pressButton('Retry');
  expect(getProteinRow()).toBeOnTheScreen();
});

test('a double tap on Calculate adds one line', async () => {
  await openFood();
  const button = screen.getByRole('button', { name: 'Calculate' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settle();
  expect(
    await database.getAllAsync('SELECT * FROM calculator_lines'),
  ).toHaveLength(1);
});

describe('with a cache entry aged 31 days', () => {
  beforeEach(async () => {
    await openFood();
    await pressButton('Back');
    now = new Date(2026, 1, 5, 12);
  });

  test('shows the entry while it refreshes', async () => {
    stallNextRequest();
    await openFood();
    expect(
      screen.getByText('Updating the copy saved on 5 Jan 2026'),
    ).toBeOnTheScreen();
    expect(getProteinRow()).toBeOnTheScreen();
  });

  test('shows the entry and its date when offline', async () => {
    await setOnline(false);
    await openFood();
    expect(
      screen.getByText('Showing the copy saved on 5 Jan 2026'),
    ).toBeOnTheScreen();
    expect(getProteinRow()).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  test('shows the entry beside the error when the refresh fails', async () => {
    nutritionSource.mockRejectedValue(createHttpError(500));
    await openFood();
    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(getProteinRow()).toBeOnTheScreen();
  });
});
