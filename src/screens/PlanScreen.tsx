import { Button } from '../components/Button';
import { Loaded } from '../components/Loaded';
import { PlanWeek } from '../components/plan/PlanWeek';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { TabHeader } from '../components/TabHeader';
import { countEatenMeals } from '../helpers/planProgress.helper';
import { usePlan } from '../hooks/usePlan';
import { usePlanProgress, useResetWeek } from '../hooks/usePlanProgress';

export function PlanScreen() {
  const planQuery = usePlan();
  const progressQuery = usePlanProgress();
  const resetWeek = useResetWeek();
  return (
    <ScreenFrame>
      <TabHeader
        icon="calendar"
        eyebrow="Seven days"
        title="Meal plan"
        action={
          <Button
            kind="pill"
            icon="refresh"
            label="Reset week"
            disabled={countEatenMeals(progressQuery.data ?? []) === 0}
            onPress={resetWeek}
          />
        }
      />
      <ScrollingBody testID="plan">
        <Loaded query={planQuery}>
          {plan => (
            <Loaded query={progressQuery}>
              {progress => <PlanWeek plan={plan} progress={progress} />}
            </Loaded>
          )}
        </Loaded>
      </ScrollingBody>
    </ScreenFrame>
  );
}
