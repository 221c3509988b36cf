import { StyleSheet, View } from 'react-native';
import { GUTTER, radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { getTotalLabel } from '../../helpers/calculator.helper';
import { formatGrams } from '../../helpers/format.helper';
import type { CalculatorTotals } from '../../types/calculation.type';
import { AppText } from '../AppText';

/** A compact total that overlays the list while `TotalCard` is scrolled out of view. */
export function PinnedTotal({ totals }: { totals: CalculatorTotals }) {
  return (
    <View style={styles.overlay}>
      <View accessible style={[arrange.apart, styles.bar]}>
        <AppText variant="small" colour="darkSecondary" style={arrange.shrink}>
          {getTotalLabel(totals)}
        </AppText>
        <AppText variant="heading" colour="darkNumber">
          {formatGrams(totals.total.proteinG)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: GUTTER,
    right: GUTTER,
    paddingBottom: space.sm,
    backgroundColor: palette.page,
  },
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.dark,
  },
});
