import { fireEvent, screen } from '@testing-library/react-native';
import { editLines } from '../../src/storage/calculatorLines.storage';
import { writeSettings } from '../../src/storage/settings.storage';
import { createLines, insertCalculations } from './calculatorData';
import { pressElement } from './controls';
import { renderApp, settle } from './renderApp';
import { connect, launchDatabase } from './sqlite';

// Shared by the tests of one file, so the catalogue is installed once.
const connection = connect();

export const pressButton = name =>
  pressElement(screen.getAllByRole('button', { name })[0]);

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const failNextWrite = () =>
  jest
    .spyOn(connection, 'runAsync')
    .mockRejectedValueOnce(new Error('database or disk is full'));

/** Replaces the user data and returns the database. Each of `foods` becomes a 100 g line. */
export async function seedUserData({
  foods = [],
  savedCount = 0,
  settings,
} = {}) {
  const db = await launchDatabase(connection);
  await db.exec(
    'DELETE FROM calculator_lines; DELETE FROM calculations; DELETE FROM settings',
  );
  await editLines(db, () => createLines(foods));
  await insertCalculations(db, savedCount);
  if (settings) await writeSettings(db, settings);
  return db;
}

/** Launches the app on the stored data and opens `toolName` from the Tools tab. */
export async function launchTool(toolName) {
  await renderApp({ openDatabase: async () => connection });
  await pressElement(screen.getByTestId('tab-tools'));
  await pressButton(toolName);
}

export async function launchCalculator(userData) {
  const db = await seedUserData(userData);
  await launchTool(/^Protein & nutrient calculator/);
  return db;
}

export const getLineNames = () =>
  screen
    .queryAllByLabelText(/^Grams of /)
    .map(field => field.props['aria-label'].replace('Grams of ', ''));
