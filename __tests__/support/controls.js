import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from './renderApp';

export async function pressElement(element) {
  fireEvent.press(element);
  await settle();
}

export const pressControl = (role, name) =>
  pressElement(screen.getByRole(role, { name }));

/** Delivers two presses in one batch, with no render between them. */
export async function doublePressControl(role, name) {
  const control = screen.getByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await settle();
}
