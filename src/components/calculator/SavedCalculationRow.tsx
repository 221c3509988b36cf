import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { describeExclusions } from '../../helpers/calculator.helper';
import { formatDate } from '../../helpers/date.helper';
import { formatCount } from '../../helpers/format.helper';
import type { CalculationSummary } from '../../types/calculation.type';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { ProteinAmount } from './ProteinAmount';
import { RowPicture } from './RowPicture';

function Summary({ calculation }: { calculation: CalculationSummary }) {
  const { name, createdAt, lineCount, missingFoodCount, proteinG, mainFood } =
    calculation;
  const exclusions = describeExclusions({
    missingFoodCount,
    invalidAmountCount: 0,
  });
  return (
    <>
      <RowPicture food={mainFood} />
      <View style={arrange.fill}>
        <AppText weight="semibold">{name}</AppText>
        <ProteinAmount proteinG={proteinG} />
        <AppText variant="caption" colour="secondary">
          {formatCount(lineCount, 'food')} · {formatDate(createdAt)}
        </AppText>
        {exclusions !== null && (
          <AppText variant="caption" colour="notice">
            {exclusions}
          </AppText>
        )}
      </View>
    </>
  );
}

interface Props {
  calculation: CalculationSummary;
  /** Without it, only the delete button is interactive. */
  onOpen?(id: string): void;
  onDelete(id: string): void;
}

export const SavedCalculationRow = memo(function SavedCalculationRow({
  calculation,
  onOpen,
  onDelete,
}: Props) {
  return (
    <View testID="saved-calculation" style={[surfaces.row, styles.row]}>
      {onOpen ? (
        <Tappable onPress={() => onOpen(calculation.id)} style={styles.summary}>
          <Summary calculation={calculation} />
        </Tappable>
      ) : (
        <View accessible style={styles.summary}>
          <Summary calculation={calculation} />
        </View>
      )}
      <IconButton
        icon="trash-outline"
        colour="faint"
        label={`Delete ${calculation.name}`}
        onPress={() => onDelete(calculation.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
});
