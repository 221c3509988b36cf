import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../../src/components/ListCell';

const layoutEvent = { nativeEvent: { layout: { width: 390, height: 80 } } };

test('a delayed layout event reaches the current handler', () => {
  render(<ListCell onLayout={jest.fn()} />);
  const emitLayout = screen.root.props.onLayout;
  const currentHandler = jest.fn();
  screen.rerender(<ListCell onLayout={currentHandler} />);

  emitLayout(layoutEvent);
  expect(currentHandler).toHaveBeenCalledWith(layoutEvent);
});

test('a layout event after unmounting is ignored', () => {
  const handler = jest.fn();
  render(<ListCell onLayout={handler} />);
  const emitLayout = screen.root.props.onLayout;
  screen.unmount();

  emitLayout(layoutEvent);
  expect(handler).not.toHaveBeenCalled();
});
