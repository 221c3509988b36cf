import { StyleSheet } from 'react-native';
import { radius, space } from './layout';
import { palette } from './palette';

/** The shapes that many components share. */
export const surfaces = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.soft,
    backgroundColor: palette.card,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  row: {
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  dark: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.dark,
  },
});

export const arrange = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Side by side. */
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  /** At opposite ends of a line, and on two lines when the text is large. */
  apart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
