import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../constants/layout';
import { NO_FILTERS } from '../../helpers/search/foodFilter.helper';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import { useFoodSearchPrefetch } from '../../hooks/useFoodSearchPrefetch';
import { useSearchText } from '../../hooks/useSearchText';
import type { Food } from '../../types/food.type';
import type { FoodQuery } from '../../types/search.type';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { FoodResults } from './FoodResults';
import { PickerStarters } from './PickerStarters';
import { ResultsLead } from './ResultsLead';

interface ResultsProps {
  text: string;
  onReplaceText(text: string): void;
  onPick(food: Food): void;
}

const PickerResults = memo(function PickerResults({
  text,
  onReplaceText,
  onPick,
}: ResultsProps) {
  const search = useFoodSearch(text, NO_FILTERS);
  const applyQuery = (query: FoodQuery) => onReplaceText(query.text);
  return (
    <FoodResults
      search={search}
      onPick={onPick}
      onSearch={applyQuery}
      ListHeaderComponent={
        <ResultsLead
          result={search.result}
          onPick={onPick}
          onSearch={applyQuery}
        />
      }
    />
  );
});

export function FoodPickerSheet({
  onPick,
  onClose,
}: {
  onPick(food: Food): void;
  onClose(): void;
}) {
  const search = useSearchText();
  useFoodSearchPrefetch(search.typed, NO_FILTERS);
  return (
    <Sheet tall title="Choose a food" onClose={onClose}>
      <View style={styles.field}>
        <SearchField label="Search foods" search={search} />
      </View>
      {search.settled === '' ? (
        <PickerStarters onPick={onPick} />
      ) : (
        <PickerResults
          text={search.settled}
          onReplaceText={search.replace}
          onPick={onPick}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
});
