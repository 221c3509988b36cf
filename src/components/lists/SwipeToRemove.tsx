import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { AppText } from '../AppText';

/** The gesture is a swipe if it moves this far left before it moves this far vertically. */
const TOUCH_SLOP = 12;
const MIN_REMOVAL_DISTANCE = 88;
const SLIDE_TIMING = { duration: 150 };

interface Props {
  /** The text revealed behind the row. */
  label: string;
  enabled?: boolean;
  /** A child's gesture that must not cancel the swipe. */
  simultaneousGesture?: GestureType;
  onRemove(): Promise<unknown>;
  /** Controls should ignore presses while `isSwiping`: a mouse swipe ends with a click. */
  children(isSwiping: boolean): ReactNode;
}

/**
 * Calls `onRemove` after a left swipe. `ReanimatedSwipeable` is not used because
 * it has no `failOffsetY`, so a vertical drag that drifts sideways can open it.
 */
export function SwipeToRemove({
  label,
  enabled = true,
  simultaneousGesture,
  onRemove,
  children,
}: Props) {
  const { width: windowWidth } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const translateX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }],
  }));

  const resetPosition = () => {
    'worklet';
    translateX.set(
      withTiming(0, SLIDE_TIMING, isFinished => {
        if (isFinished) scheduleOnRN(setIsSwiping, false);
      }),
    );
  };

  const removeRow = async () => {
    await onRemove();
    // The component is still mounted if the write failed or the list recycled it.
    resetPosition();
  };

  const swipe = Gesture.Pan()
    .enabled(enabled)
    .activeOffsetX(-TOUCH_SLOP)
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(event => translateX.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX <= -MIN_REMOVAL_DISTANCE)
        translateX.set(
          withTiming(-windowWidth, SLIDE_TIMING, () => scheduleOnRN(removeRow)),
        );
      else resetPosition();
    });
  if (simultaneousGesture)
    swipe.simultaneousWithExternalGesture(simultaneousGesture);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <AppText weight="bold" colour="onBrand">
              {label}
            </AppText>
          </View>
        )}
        <Animated.View style={slideStyle}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', borderRadius: radius.row },
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: palette.danger,
  },
});
