import { ScreenFrame } from '../components/ScreenFrame';
import { TabHeader } from '../components/TabHeader';

export function PlanScreen() {
  return (
    <ScreenFrame>
      <TabHeader icon="calendar" eyebrow="Seven days" title="Meal plan" />
    </ScreenFrame>
  );
}
