import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { bmiColours } from '../../constants/palette';
import { BMI_CATEGORIES, getGaugePercent } from '../../helpers/bmi.helper';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const MARKER_SIZE = 18;
const TICK_WIDTH = 80;
const TICK_VALUES = BMI_CATEGORIES.slice(1).map(
  category => category.lowerBound,
);

const getOffsetStyle = (bmi: number) =>
  ({ left: `${getGaugePercent(bmi)}%` }) as const;

/** Hidden from screen readers: the readout and the category table give the same information. */
export function BmiGauge({ bmi }: { bmi: number | undefined }) {
  return (
    <View aria-hidden>
      <View style={styles.markerRow}>
        {bmi !== undefined && (
          <View style={[styles.marker, getOffsetStyle(bmi)]}>
            <Icon name="caret-down" size={MARKER_SIZE} colour="text" />
          </View>
        )}
      </View>
      <View style={styles.track}>
        {BMI_CATEGORIES.map(({ id, lowerBound, upperBound }) => (
          <View
            key={id}
            style={{
              flex: getGaugePercent(upperBound) - getGaugePercent(lowerBound),
              backgroundColor: bmiColours[id],
            }}
          />
        ))}
      </View>
      <View style={styles.tickRow}>
        {TICK_VALUES.map(value => (
          <AppText
            key={value}
            variant="caption"
            colour="secondary"
            align="center"
            style={[styles.tick, getOffsetStyle(value)]}
          >
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  markerRow: { height: MARKER_SIZE },
  marker: { width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2 },
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  tickRow: { flexDirection: 'row', paddingTop: space.xs },
  // Zero net width centres each tick on its offset, while the row keeps the text's height.
  tick: { width: TICK_WIDTH, marginHorizontal: -TICK_WIDTH / 2 },
});
