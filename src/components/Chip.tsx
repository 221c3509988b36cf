import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { arrange, surfaces } from '../constants/surfaces';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  picture?: ReactNode;
}

/** One choice in a row of which exactly one is selected. */
export function Chip({ label, selected, onPress, picture }: Props) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[
        surfaces.row,
        arrange.row,
        styles.chip,
        selected && styles.selected,
      ]}
    >
      {picture}
      <AppText
        variant="small"
        weight="bold"
        colour={selected ? 'onBrand' : 'text'}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.lg, borderRadius: radius.pill },
  selected: { backgroundColor: palette.brand, borderColor: palette.brand },
});
