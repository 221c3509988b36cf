import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import {
  describeExclusions,
  LINE_LIMIT_MESSAGE,
  MAX_LINES,
} from '../../helpers/calculator.helper';
import type { CalculatorTotals } from '../../types/calculation.type';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { StateMessage } from '../StateMessage';
import { FieldError } from '../TextField';

interface Props {
  totals: CalculatorTotals;
  saveError: string | undefined;
  onAdd(): void;
  onSave(): void;
  onClear(): void;
}

export function CalculatorFooter({
  totals,
  saveError,
  onAdd,
  onSave,
  onClear,
}: Props) {
  if (totals.lines.length === 0)
    return (
      <StateMessage
        icon="restaurant-outline"
        title="What's on your plate?"
        detail="Add foods and their weights to see the protein in a meal or a whole day."
      >
        <Button icon="add" label="Add a food" onPress={onAdd} />
      </StateMessage>
    );

  const isFull = totals.lines.length >= MAX_LINES;
  const exclusions = describeExclusions(totals.excluded);
  return (
    <View style={styles.footer}>
      {exclusions !== null && <Notice>{exclusions}</Notice>}
      {isFull && <Notice>{LINE_LIMIT_MESSAGE}</Notice>}
      <Button
        kind="soft"
        icon="add"
        label="Add a food"
        disabled={isFull}
        onPress={onAdd}
      />
      {saveError !== undefined && <FieldError>{saveError}</FieldError>}
      <View style={arrange.apart}>
        <Button label="Save" onPress={onSave} style={styles.saveButton} />
        <Button
          kind="link"
          label="Clear all"
          onPress={onClear}
          style={styles.clearButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingTop: 10 },
  saveButton: { flexGrow: 1 },
  clearButton: { paddingHorizontal: space.md },
});
