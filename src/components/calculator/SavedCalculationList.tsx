import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSavedCalculationActions } from '../../hooks/useSavedCalculations';
import type { CalculationSummary } from '../../types/calculation.type';
import { rowListProps, rowSpacing } from '../rowList';
import { SavedCalculationRow } from './SavedCalculationRow';

interface Props {
  calculations: CalculationSummary[];
  onOpen?(id: string): void;
}

export function SavedCalculationList({ calculations, onOpen }: Props) {
  const { removeCalculation } = useSavedCalculationActions();
  return (
    <FlashList
      {...rowListProps}
      data={calculations}
      keyExtractor={calculation => calculation.id}
      renderItem={({ item }) => (
        <View style={rowSpacing}>
          <SavedCalculationRow
            calculation={item}
            onOpen={onOpen}
            onDelete={removeCalculation}
          />
        </View>
      )}
    />
  );
}
