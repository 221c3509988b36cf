import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { connect } from '../support/sqlite';

let mockShouldThrow = false;
jest.mock('../../src/components/summary/ReferencePill', () => ({
  ReferencePill() {
    if (mockShouldThrow) throw new Error('Render failure');
    return null;
  },
}));

async function renderWithError() {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  mockShouldThrow = true;
  await renderApp();
  mockShouldThrow = false;
}

test('a render error shows the recovery screen', async () => {
  await renderWithError();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Retry on the recovery screen restores the app', async () => {
  await renderWithError();
  await pressControl('button', 'Retry');
  expect(screen.getByText('Soy protein isolate')).toBeOnTheScreen();
});

test('a database from a newer release asks the user to update', async () => {
  const connection = connect();
  await connection.execAsync('PRAGMA user_version = 1000');
  await renderApp({ openDatabase: async () => connection });
  expect(screen.getByText('Update Proteinary to go on')).toBeOnTheScreen();
});
