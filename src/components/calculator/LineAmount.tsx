import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { getAmountError } from '../../helpers/calculator.helper';
import { useLargeText } from '../../hooks/useLargeText';
import { useStoredText } from '../../hooks/useStoredText';
import type { CalculatorLine } from '../../types/calculation.type';
import { AppText } from '../AppText';
import { NumberField } from '../NumberField';
import { FieldError } from '../TextField';
import { LineNutrients } from './LineNutrients';
import { ProteinAmount } from './ProteinAmount';

interface Props {
  line: CalculatorLine;
  onChange(amountText: string): Promise<boolean>;
}

/** A line's amount field, with its nutrients or its validation error. */
export function LineAmount({ line, onChange }: Props) {
  const largeText = useLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const { text, changeText } = useStoredText(line.amountText, onChange);
  const error = getAmountError(line.amountText, { allowEmpty: isFocused });
  return (
    <>
      <View style={[arrange.apart, styles.amountRow]}>
        <View style={largeText ? styles.fullWidthField : styles.field}>
          <NumberField
            label={`Grams of ${line.name}`}
            unit="g"
            value={text}
            invalid={error !== undefined}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        {line.nutrients ? (
          <ProteinAmount proteinG={line.nutrients.proteinG} />
        ) : (
          <AppText variant="small" weight="bold" colour="notice">
            Not in the total
          </AppText>
        )}
      </View>
      {error !== undefined && <FieldError>{error}</FieldError>}
      {line.nutrients && <LineNutrients nutrients={line.nutrients} />}
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: { rowGap: space.sm },
  field: { width: 112 },
  fullWidthField: { width: '100%' },
});
