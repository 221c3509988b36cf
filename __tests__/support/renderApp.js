import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { createConnection, fetchStandInResponse } from './nutrition';
import { catalogueWith, connect } from './sqlite';

jest.useFakeTimers();

/** Lets debounces, reads and animations finish. */
export async function settle() {
  // React renders between rounds, and each render may start another read.
  for (let round = 0; round < 6; round++) {
    await act(() => jest.advanceTimersByTimeAsync(150));
  }
}

/** Renders the whole app on real SQLite. */
export async function renderApp(parts = {}) {
  const database = connect();
  render(
    <App
      openDatabase={async () => database}
      nutritionSource={fetchStandInResponse}
      connection={createConnection()}
      clock={() => new Date()}
      catalogue={catalogueWith()}
      {...parts}
    />,
  );
  await settle();
}
