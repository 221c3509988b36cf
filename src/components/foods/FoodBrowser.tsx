import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { formatCount } from '../../helpers/format.helper';
import { NO_FILTERS } from '../../helpers/search/foodFilter.helper';
import { useOpenFood } from '../../hooks/useAppNavigation';
import { useFoodSearch } from '../../hooks/useFoodSearch';
import type { FoodFilters } from '../../types/search.type';
import { LiveText } from '../LiveText';
import type { ListSlot } from '../PinnedSearchLayout';
import { BandFilter } from './BandFilter';
import { FoodResults } from './FoodResults';
import { GroupChips } from './GroupChips';

interface Props extends ListSlot {
  text: string;
  onReplaceText(text: string): void;
}

/** The filters and the ranked list under them. Typing does not render it until the text settles. */
export const FoodBrowser = memo(function FoodBrowser({
  text,
  onReplaceText,
  headroom,
  onScroll,
}: Props) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = useFoodSearch(text, filters);
  const openFood = useOpenFood();
  const changeFilters = useCallback(
    (change: Partial<FoodFilters>) =>
      setFilters(old => ({ ...old, ...change })),
    [],
  );

  return (
    <FoodResults
      search={search}
      onPick={openFood}
      onRestart={newText => {
        setFilters(NO_FILTERS);
        onReplaceText(newText);
      }}
      onScroll={onScroll}
      ListHeaderComponent={
        <View style={{ paddingTop: headroom }}>
          <View style={styles.filters}>
            <GroupChips groupId={filters.groupId} onChange={changeFilters} />
            <BandFilter
              band={filters.band}
              counts={search.result?.counts}
              onChange={changeFilters}
            />
          </View>
          <View style={[arrange.apart, styles.count]}>
            {search.result && (
              <LiveText
                variant="caption"
                colour="secondary"
              >{`${formatCount(search.result.ranks.length, 'food')} · protein per 100 g`}</LiveText>
            )}
          </View>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  filters: { gap: space.sm },
  count: { minHeight: TARGET, alignContent: 'center' },
});
