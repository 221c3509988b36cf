import { Keyboard, StyleSheet } from 'react-native';
import { GUTTER, space } from '../constants/layout';
import { ListCell } from './ListCell';

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: space.lg },
  row: { paddingBottom: space.sm },
});

/** Goes around each row of a FlashList, which has no `gap`. */
export const rowSpacing = styles.row;

/** The settings that every FlashList of rows shares. */
export const rowListProps = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
  // Holding the visible row in place would leave new results scrolled down.
  maintainVisibleContentPosition: { disabled: true },
  // The default on phones, set explicitly so that every platform mounts the same rows.
  drawDistance: 250,
  CellRendererComponent: ListCell,
} as const;

/**
 * The FlatList equivalent, for a list that mounts in response to a tap. FlatList
 * renders its first rows in one pass, where FlashList measures in several.
 */
export const flatRowListProps = {
  contentContainerStyle: rowListProps.contentContainerStyle,
  keyboardShouldPersistTaps: rowListProps.keyboardShouldPersistTaps,
  onScrollBeginDrag: rowListProps.onScrollBeginDrag,
  windowSize: 7,
};
