import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import {
  useSavedCalculationActions,
  useSavedCalculations,
} from '../../hooks/useSavedCalculations';
import { Loaded } from '../Loaded';
import { flatRowListProps, rowSpacing } from '../rowList';
import { SavedCalculationRow } from './SavedCalculationRow';

interface Props {
  emptyState?: ReactElement;
  onOpen?(id: string): void;
}

export function SavedCalculationList({ emptyState, onOpen }: Props) {
  const query = useSavedCalculations();
  const { removeCalculation } = useSavedCalculationActions();

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Loaded query={query}>
      {calculations => (
        <FlatList
          {...flatRowListProps}
          testID="saved-calculations"
          data={calculations}
          renderItem={({ item }) => (
            <View style={rowSpacing}>
              <SavedCalculationRow
                calculation={item}
                onOpen={onOpen}
                onDelete={removeCalculation}
              />
            </View>
          )}
          ListEmptyComponent={emptyState}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
        />
      )}
    </Loaded>
  );
}
