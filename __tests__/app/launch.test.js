import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, settle } from '../support/renderApp';
import { connect } from '../support/sqlite';

test('opens on the ranked list, and a row opens its food', async () => {
  await renderApp();
  fireEvent.press(screen.getByText('Soy protein isolate'));
  await settle();
  expect(screen.getByTestId('readout')).toHaveTextContent('88.3 g');
});

test('says when the database will not open, and Retry opens it', async () => {
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(connect());
  await renderApp({ openDatabase });
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await settle();
  expect(screen.getByText('Soy protein isolate')).toBeOnTheScreen();
});

test('a slow answer never replaces a newer one', async () => {
  const connection = connect();
  let delayMs = 0;
  const getAllAsync = async (...query) => {
    if (delayMs > 0) await new Promise(resolve => setTimeout(resolve, delayMs));
    return connection.getAllAsync(...query);
  };
  await renderApp({
    openDatabase: async () => ({ ...connection, getAllAsync }),
  });

  delayMs = 1500;
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'beef');
  await settle();
  delayMs = 0;
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'tempeh');
  await settle();
  await settle();
  expect(screen.getByText(/^2 foods/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Beef, /)).toBeNull();
});
