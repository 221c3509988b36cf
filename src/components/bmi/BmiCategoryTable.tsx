import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { bmiColours, palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { BMI_CATEGORIES } from '../../helpers/bmi.helper';
import type { BmiCategoryId } from '../../types/bmi.type';
import { AppText } from '../AppText';

export function BmiCategoryTable({
  currentId,
}: {
  currentId: BmiCategoryId | undefined;
}) {
  return (
    <View>
      {BMI_CATEGORIES.map(({ id, label, rangeLabel }) => {
        const weight = id === currentId ? 'bold' : 'regular';
        return (
          <View key={id} accessible style={[arrange.apart, styles.row]}>
            <View style={arrange.row}>
              <View
                style={[styles.swatch, { backgroundColor: bmiColours[id] }]}
              />
              <AppText weight={weight}>{label}</AppText>
            </View>
            <AppText weight={weight}>{rangeLabel}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
