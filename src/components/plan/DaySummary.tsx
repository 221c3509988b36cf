import { View } from 'react-native';
import { arrange } from '../../constants/surfaces';
import { formatEnergy } from '../../helpers/format.helper';
import { sumEatenProtein } from '../../helpers/planProgress.helper';
import type { MealProgress, PlanDay } from '../../types/plan.type';
import { AppText } from '../AppText';
import { ProteinSummary } from '../summary/ProteinSummary';

interface Props {
  planDay: PlanDay;
  progress: MealProgress[];
}

export function DaySummary({ planDay, progress }: Props) {
  const { day, total } = planDay;
  return (
    <ProteinSummary
      label={`Day ${day} protein`}
      proteinG={total.proteinG}
      eatenG={sumEatenProtein(progress, planDay)}
    >
      <View style={arrange.apart}>
        <AppText variant="small" weight="bold" colour="darkText">
          {formatEnergy(total.energyKcal)}
        </AppText>
        <AppText
          variant="caption"
          colour="darkSecondary"
          style={arrange.shrink}
        >
          An example plan: energy needs differ
        </AppText>
      </View>
    </ProteinSummary>
  );
}
