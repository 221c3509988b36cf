import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { FOOD_GONE } from '../../constants/wording';
import { describeServing } from '../../helpers/serving.helper';
import type { CalculatorLine } from '../../types/calculation.type';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { LineAmount } from './LineAmount';
import { RowPicture } from './RowPicture';

interface Props {
  line: CalculatorLine;
  onChangeAmount(id: string, amountText: string): Promise<boolean>;
  onRemove(id: string): void;
}

export const LineRow = memo(function LineRow({
  line,
  onChangeAmount,
  onRemove,
}: Props) {
  const serving = line.food?.everyday?.serving;
  return (
    <View testID="calculator-line" style={[surfaces.row, styles.line]}>
      <View style={arrange.row}>
        <RowPicture food={line.food} />
        <View accessible style={arrange.fill}>
          <AppText weight="semibold">{line.name}</AppText>
          {serving && (
            <AppText variant="caption" colour="secondary">
              Usual serving: {describeServing(serving)}
            </AppText>
          )}
          {line.food === null && (
            <AppText variant="small" colour="notice">
              {FOOD_GONE}
            </AppText>
          )}
        </View>
        <IconButton
          icon="trash-outline"
          colour="faint"
          label={`Remove ${line.name}`}
          onPress={() => onRemove(line.id)}
          style={styles.removeButton}
        />
      </View>
      <LineAmount
        line={line}
        onChange={amountText => onChangeAmount(line.id, amountText)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    gap: space.sm,
    marginTop: 10,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  removeButton: { marginRight: -10 },
});
