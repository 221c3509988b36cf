import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { motionMs, radius } from '../constants/layout';
import { palette } from '../constants/palette';

export const EASE = {
  duration: motionMs.bar,
  easing: Easing.out(Easing.cubic),
};

/** A bar that eases to a fraction of its width. The text beside it gives the figure. */
export function Meter({
  fraction,
  onDark,
}: {
  fraction: number;
  onDark?: boolean;
}) {
  const width = `${Math.min(1, fraction) * 100}%` as const;
  const filled = useAnimatedStyle(() => ({ width: withTiming(width, EASE) }));
  return (
    <View aria-hidden style={[styles.track, onDark && styles.darkTrack]}>
      <Animated.View style={[styles.fill, onDark && styles.darkFill, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.hairline,
  },
  fill: { height: '100%', backgroundColor: palette.bar },
  darkTrack: { height: 10, backgroundColor: palette.darkTrack },
  darkFill: { backgroundColor: palette.darkAccent },
});
