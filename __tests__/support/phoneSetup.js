import { format } from 'node:util';
import { ScrollView, StyleSheet, View } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => require('node:crypto'));
require('react-native-reanimated').setUpTests();

// Reanimated's `useScrollOffset` needs a native tag, which the mock ScrollView lacks.
ScrollView.prototype.getScrollableNode = () => 1;

// Nothing is laid out in Jest, and a list needs sizes to choose its rows.
View.prototype.measureLayout = function (_parent, report) {
  report(0, 0, 390, StyleSheet.flatten(this.props.style)?.flex ? 800 : 100);
};

const complaints = [];
beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});
afterEach(() => expect(complaints.splice(0)).toEqual([]));
