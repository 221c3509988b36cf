import { memo, useCallback, type Dispatch, type SetStateAction } from 'react';
import { View } from 'react-native';
import { useOpenFood } from '../../hooks/useAppNavigation';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import type { FoodFilters, FoodQuery } from '../../types/search.type';
import type { ListSlot } from '../PinnedSearchLayout';
import { BandFilter } from './BandFilter';
import { FoodResults } from './FoodResults';
import { GroupChips } from './GroupChips';
import { ResultsLead } from './ResultsLead';
import { ScopeFilter } from './ScopeFilter';

interface Props extends ListSlot {
  text: string;
  filters: FoodFilters;
  setFilters: Dispatch<SetStateAction<FoodFilters>>;
  onReplaceText(text: string): void;
}

/** The filters and the ranked list under them. Typing does not render it until the text settles. */
export const FoodBrowser = memo(function FoodBrowser({
  text,
  filters,
  setFilters,
  onReplaceText,
  headroom,
  onScroll,
}: Props) {
  const search = useFoodSearch(text, filters);
  const openFood = useOpenFood();
  const changeFilters = useCallback(
    (change: Partial<FoodFilters>) =>
      setFilters(old => ({ ...old, ...change })),
    [setFilters],
  );

  function applyQuery(query: FoodQuery) {
    setFilters(query.filters);
    onReplaceText(query.text);
  }

  return (
    <FoodResults
      search={search}
      onPick={openFood}
      onSearch={applyQuery}
      onScroll={onScroll}
      ListHeaderComponent={
        <View style={{ paddingTop: headroom }}>
          <ResultsLead
            result={search.result}
            onPick={openFood}
            onSearch={applyQuery}
            besideCount={
              <ScopeFilter scope={filters.scope} onChange={changeFilters} />
            }
          >
            <GroupChips groupId={filters.groupId} onChange={changeFilters} />
            <BandFilter
              band={filters.band}
              counts={search.result?.counts}
              onChange={changeFilters}
            />
          </ResultsLead>
        </View>
      }
    />
  );
});
