import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { motionMs, radius } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { AppText } from '../AppText';
import { Tappable, type TappableProps } from '../Tappable';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const THUMB_TIMING = { duration: motionMs.popUp };

interface Props extends Pick<TappableProps, 'style'> {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  onDark?: boolean;
}

/** A labelled switch whose touch target is the whole row. */
export function SwitchRow({ label, value, onChange, onDark, style }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, THUMB_TIMING) },
    ],
  }));
  const checkedStyle = onDark ? styles.checkedOnDark : styles.checked;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[arrange.row, style]}
    >
      <AppText
        weight="semibold"
        colour={onDark ? 'darkText' : 'text'}
        style={arrange.fill}
      >
        {label}
      </AppText>
      <View style={[styles.track, value && checkedStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.faint,
  },
  checked: { backgroundColor: palette.brand },
  checkedOnDark: { backgroundColor: palette.bar },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_OFFSET,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
});
