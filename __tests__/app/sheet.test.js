import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

test("a sheet closes on the requestClose event of Android's back button", async () => {
  await renderApp();
  await pressControl('button', /All foods/);
  fireEvent(screen.getByText('Foods to show'), 'requestClose');
  expect(screen.queryByText('Foods to show')).toBeNull();
});
