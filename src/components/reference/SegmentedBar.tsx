import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radius } from '../../constants/layout';
import { palette, segmentColours } from '../../constants/palette';
import { sumProtein } from '../../helpers/reference.helper';
import type { ProteinSegment } from '../../types/reference.type';
import { EASE } from '../Meter';

function Segment({ fraction, colour }: { fraction: number; colour: string }) {
  const width = `${fraction * 100}%` as const;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(width, EASE),
  }));
  return (
    <Animated.View
      testID="bar-segment"
      style={[styles.segment, { backgroundColor: colour }, widthStyle]}
    />
  );
}

interface Props {
  segments: ProteinSegment[];
  referenceG: number;
}

/** The full width is `referenceG`, or the total if that is greater; a marker then shows `referenceG`. */
export function SegmentedBar({ segments, referenceG }: Props) {
  const fullWidthG = Math.max(referenceG, sumProtein(segments));
  return (
    <View aria-hidden>
      <View style={styles.track}>
        {segments.map(({ key, proteinG }, index) => (
          <Segment
            key={key}
            fraction={proteinG / fullWidthG}
            colour={segmentColours[index]}
          />
        ))}
      </View>
      {fullWidthG > referenceG && (
        <View
          style={[
            styles.marker,
            { left: `${(referenceG / fullWidthG) * 100}%` },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.darkTrack,
  },
  segment: { borderRightWidth: 2, borderColor: palette.dark },
  marker: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: 8,
    marginLeft: -4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.dark,
    backgroundColor: palette.darkNumber,
  },
});
