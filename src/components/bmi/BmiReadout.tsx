import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { formatNumber } from '../../helpers/format.helper';
import type { BmiResult } from '../../types/bmi.type';
import { AppText } from '../AppText';

export function BmiReadout({ result }: { result: BmiResult | null }) {
  return (
    <View accessible testID="bmi-result" style={styles.panel}>
      <AppText variant="caption" colour="secondary">
        Your BMI
      </AppText>
      {result === null ? (
        <AppText colour="secondary" align="center">
          Enter your height and weight to see it.
        </AppText>
      ) : (
        <>
          <AppText variant="readout">{formatNumber(result.value, 1)}</AppText>
          <AppText variant="heading">{result.category.label}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 120,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.field,
  },
});
