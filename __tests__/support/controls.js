import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from './renderApp';

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Delivers two presses in one batch, with no render between them. */
export async function doublePressControl(role, name) {
  const control = screen.getByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await settle();
}
