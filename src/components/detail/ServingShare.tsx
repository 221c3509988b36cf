import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { scaleTo } from '../../helpers/nutrients.helper';
import { formatReferenceShare } from '../../helpers/nutrition/nutrientAmount.helper';
import { useDailyReference } from '../../hooks/useSettings';
import type { NutrientRow } from '../../types/nutrition.type';
import { AppText } from '../AppText';
import { Meter } from '../Meter';

interface Props {
  proteinRow: NutrientRow;
  grams: number;
}

/** The share of the daily reference in `grams` of food. Hidden until the reference is set. */
export function ServingShare({ proteinRow, grams }: Props) {
  const referenceG = useDailyReference();
  if (referenceG === null) return null;
  const proteinG = scaleTo(proteinRow.per100g, grams);
  return (
    <View style={styles.share}>
      <AppText testID="serving-share" variant="small" colour="secondary">
        <AppText variant="small" weight="bold" colour="brand">
          {formatReferenceShare(proteinG, referenceG)}
        </AppText>{' '}
        of your daily protein in this serving
      </AppText>
      <Meter fraction={proteinG / referenceG} />
    </View>
  );
}

const styles = StyleSheet.create({
  share: { gap: 6, paddingTop: space.xs },
});
