import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { surfaces } from '../../constants/surfaces';
import { listEatenMeals } from '../../helpers/planProgress.helper';
import type { MealProgress, PlanDay } from '../../types/plan.type';
import { AppText } from '../AppText';
import { Tappable, type TappableProps } from '../Tappable';

/** Horizontal padding between a tab's touch target and its visible tile. */
export const TAB_INSET = 3;

interface Props extends Pick<TappableProps, 'onPress' | 'style'> {
  planDay: PlanDay;
  progress: MealProgress[];
  selected: boolean;
}

export function DayTab({ planDay, progress, selected, onPress, style }: Props) {
  const { day, meals } = planDay;
  const eatenMeals = listEatenMeals(progress, planDay);
  return (
    <Tappable
      testID={`plan-day-${day}`}
      role="tab"
      aria-selected={selected}
      aria-label={`Day ${day}, ${eatenMeals.length} of ${meals.length} meals eaten`}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <View
        style={[surfaces.row, styles.tile, selected && styles.selectedTile]}
      >
        <AppText variant="caption" colour={selected ? 'plan' : 'secondary'}>
          Day
        </AppText>
        <AppText weight="bold" colour={selected ? 'plan' : 'text'}>
          {day}
        </AppText>
        <View style={styles.dots}>
          {meals.map(meal => (
            <View
              key={meal.slot}
              style={[styles.dot, eatenMeals.includes(meal) && styles.eatenDot]}
            />
          ))}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: { paddingHorizontal: TAB_INSET },
  tile: {
    alignItems: 'center',
    paddingTop: 5,
    paddingBottom: space.sm,
    borderRadius: radius.control,
  },
  selectedTile: {
    borderColor: palette.plan,
    backgroundColor: palette.planSoft,
  },
  dots: { flexDirection: 'row', gap: 2, paddingTop: 2 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.fieldEdge,
  },
  eatenDot: { backgroundColor: palette.plan },
});
