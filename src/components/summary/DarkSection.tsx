import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../constants/layout';
import { palette } from '../../constants/palette';

/** A further part of a dark card, under a rule. */
export function DarkSection({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.section, style]} />;
}

const styles = StyleSheet.create({
  section: {
    gap: space.sm,
    marginTop: space.xs,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.darkTile,
  },
});
