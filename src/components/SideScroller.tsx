import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { GUTTER, space } from '../constants/layout';

/** A row that scrolls sideways to the screen's edges, from within the page's gutters. */
export function SideScroller(
  props: ScrollViewProps & { ref?: Ref<ScrollView> },
) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flexGrow: 0, marginHorizontal: -GUTTER },
  row: { gap: space.sm, paddingHorizontal: GUTTER },
});
