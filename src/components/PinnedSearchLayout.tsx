import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { GUTTER, space } from '../constants/layout';
import { palette } from '../constants/palette';

export interface ListSlot {
  /** The list starts with this much blank space, for the header and the field to stand over. */
  headroom: number;
  onScroll: ScrollHandlerProcessed;
}

interface Props {
  header: ReactNode;
  field: ReactNode;
  children(slot: ListSlot): ReactNode;
}

/**
 * A header that scrolls away with a list, above a field that stays. They stand
 * over the list, because a sticky row is mounted twice and would lose the focus.
 */
export function PinnedSearchLayout({ header, field, children }: Props) {
  // The heights at the usual text size, until they are measured.
  const [headerHeight, setHeaderHeight] = useState(72);
  const [fieldHeight, setFieldHeight] = useState(58);
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(event =>
    scrolled.set(event.contentOffset.y),
  );
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateY: -clamp(scrolled.get(), 0, headerHeight - space.sm) },
    ],
  }));

  return (
    <View style={styles.layout}>
      <Animated.View style={[styles.top, slide]}>
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {header}
        </View>
        <View
          onLayout={event => setFieldHeight(event.nativeEvent.layout.height)}
          style={styles.field}
        >
          {field}
        </View>
      </Animated.View>
      {children({ headroom: headerHeight + fieldHeight, onScroll })}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, overflow: 'hidden' },
  top: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.page,
  },
  field: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
});
