import { formatBodyWeight } from '../../helpers/bodyMeasurement.helper';
import {
  getReferenceByWeight,
  GRAMS_PER_KG,
} from '../../helpers/reference.helper';
import { useSettings } from '../../hooks/useSettings';
import type { ReferenceGroup } from '../../types/reference.type';
import { AppText } from '../AppText';

/** The allowance for the weight entered on the BMI screen, if it applies to `group`. */
export function ReferenceByWeight({ group }: { group: ReferenceGroup }) {
  const { weightKg, units } = useSettings();
  if (weightKg === null) return null;
  const allowanceG = getReferenceByWeight(group, weightKg);
  if (allowanceG === null) return null;
  return (
    <AppText variant="small" colour="darkSecondary">
      For your weight ({formatBodyWeight(weightKg, units)}), {GRAMS_PER_KG} g
      per kg is{' '}
      <AppText variant="small" weight="bold" colour="darkText">
        {allowanceG}&nbsp;g
      </AppText>
    </AppText>
  );
}
