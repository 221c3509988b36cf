import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  /** The accessible name. */
  label: string;
  checked: boolean;
  onPress(): void;
}

export function MealCheckbox({ label, checked, onPress }: Props) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, checked && styles.checked]}>
        {checked && <Icon name="checkmark" size={20} colour="onBrand" />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingHorizontal: 14 },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.plan,
  },
  checked: { backgroundColor: palette.plan },
});
