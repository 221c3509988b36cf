import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/layout';
import { palette } from '../constants/palette';

/** Pale blocks that hold the place of content while it loads. */
export function Skeleton({
  rows = 4,
  height = 64,
}: {
  rows?: number;
  height?: number;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.column}
    >
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          style={[styles.block, { height, opacity: 1 - row / (rows + 1) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  block: { borderRadius: radius.control, backgroundColor: palette.hairline },
});
