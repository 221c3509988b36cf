import { StyleSheet, View } from 'react-native';
import { MEAL_SLOTS } from '../../constants/mealSlots';
import { arrange, surfaces } from '../../constants/surfaces';
import { formatGrams } from '../../helpers/format.helper';
import type { Meal } from '../../types/plan.type';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MealCheckbox } from './MealCheckbox';
import { MealLink } from './MealLink';

interface Props {
  meal: Meal;
  eaten: boolean;
  onToggle(): void;
}

export function MealSection({ meal, eaten, onToggle }: Props) {
  const { label, icon } = MEAL_SLOTS[meal.slot];
  return (
    <View testID={`plan-meal-${meal.slot}`} style={styles.section}>
      <View style={arrange.apart}>
        <View style={arrange.row}>
          <Icon name={icon} size={16} colour="plan" />
          <AppText role="heading" weight="bold">
            {label}
          </AppText>
        </View>
        <AppText weight="bold" colour="plan" tabular>
          {formatGrams(meal.nutrients.proteinG)}
          <AppText variant="caption" colour="secondary">
            {' protein'}
          </AppText>
        </AppText>
      </View>
      <View style={[surfaces.row, styles.row]}>
        <MealLink meal={meal} />
        <MealCheckbox
          label={`${label} eaten`}
          checked={eaten}
          onPress={onToggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 5 },
  row: { flexDirection: 'row' },
});
