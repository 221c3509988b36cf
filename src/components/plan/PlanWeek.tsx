import { isMealEaten } from '../../helpers/planProgress.helper';
import { useSelectedDay } from '../../hooks/usePlan';
import { useToggleMeal } from '../../hooks/usePlanProgress';
import type { MealProgress, PlanDay } from '../../types/plan.type';
import { Disclaimer } from '../Disclaimer';
import { DaySummary } from './DaySummary';
import { DayTabs } from './DayTabs';
import { MealSection } from './MealSection';

interface Props {
  plan: PlanDay[];
  progress: MealProgress[];
}

/** The day tabs, followed by the summary and meals of the selected day. */
export function PlanWeek({ plan, progress }: Props) {
  const { selectedDay, selectDay } = useSelectedDay(plan);
  const toggleMeal = useToggleMeal();
  const { day, meals } = selectedDay;
  return (
    <>
      <DayTabs
        plan={plan}
        progress={progress}
        selectedDay={day}
        onSelect={selectDay}
      />
      <DaySummary planDay={selectedDay} progress={progress} />
      {meals.map(meal => (
        <MealSection
          key={meal.slot}
          meal={meal}
          eaten={isMealEaten(progress, { day, slot: meal.slot })}
          onToggle={() => toggleMeal({ day, slot: meal.slot })}
        />
      ))}
      <Disclaimer />
    </>
  );
}
