import { StyleSheet, View } from 'react-native';
import { GUTTER, TARGET } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import type { MealProgress, PlanDay } from '../../types/plan.type';
import { DayTab, TAB_INSET } from './DayTab';

interface Props {
  plan: PlanDay[];
  progress: MealProgress[];
  selectedDay: number;
  onSelect(day: number): void;
}

export function DayTabs({ plan, progress, selectedDay, onSelect }: Props) {
  const largeText = useLargeText();
  return (
    <View style={styles.container}>
      <View
        role="tablist"
        aria-label="Day of the plan"
        style={[styles.tabList, largeText ? styles.twoRows : styles.oneRow]}
      >
        {plan.map(planDay => (
          <DayTab
            key={planDay.day}
            planDay={planDay}
            progress={progress}
            selected={planDay.day === selectedDay}
            onPress={() => onSelect(planDay.day)}
            style={largeText ? styles.quarterWidth : arrange.fill}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    marginHorizontal: -GUTTER,
    paddingHorizontal: GUTTER - TAB_INSET,
  },
  tabList: { flexDirection: 'row', width: '100%' },
  // At a screen width of 320, seven touch targets fit only by extending into the gutters.
  oneRow: { minWidth: 7 * TARGET },
  twoRows: { flexWrap: 'wrap', rowGap: 2 * TAB_INSET },
  quarterWidth: { width: '25%' },
});
