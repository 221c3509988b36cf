import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import {
  formatEnergy,
  formatFibre,
  formatGrams,
} from '../../helpers/format.helper';
import type { Nutrients } from '../../types/food.type';
import { AppText } from '../AppText';

export function LineNutrients({ nutrients }: { nutrients: Nutrients }) {
  const values = [
    formatEnergy(nutrients.energyKcal),
    `Fat ${formatGrams(nutrients.fatG)}`,
    `Carbs ${formatGrams(nutrients.carbG)}`,
    `Fibre ${formatFibre(nutrients).toLowerCase()}`,
  ];
  return (
    <View accessible style={[arrange.apart, styles.nutrients]}>
      {values.map((value, index) => (
        <AppText key={index} variant="caption" colour="secondary">
          {value}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ nutrients: { columnGap: space.sm } });
