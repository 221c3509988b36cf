import { useState } from 'react';
import { FoodBrowser } from '../components/foods/FoodBrowser';
import { PinnedSearchLayout } from '../components/PinnedSearchLayout';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { ReferencePill } from '../components/summary/ReferencePill';
import { TabHeader } from '../components/TabHeader';
import { NO_FILTERS } from '../helpers/search/foodFilter.helper';
import { useFoodSearchPrefetch } from '../hooks/useFoodSearchPrefetch';
import { useSearchText } from '../hooks/useSearchText';

const header = (
  <TabHeader
    icon="leaf"
    eyebrow="Proteinary"
    title="Foods by protein"
    action={<ReferencePill />}
  />
);

export function FoodsScreen() {
  const search = useSearchText();
  const [filters, setFilters] = useState(NO_FILTERS);
  useFoodSearchPrefetch(search.typed, filters);
  return (
    <ScreenFrame>
      <PinnedSearchLayout
        header={header}
        field={<SearchField label="Search foods" search={search} />}
      >
        {slot => (
          <FoodBrowser
            {...slot}
            text={search.settled}
            filters={filters}
            setFilters={setFilters}
            onReplaceText={search.replace}
          />
        )}
      </PinnedSearchLayout>
    </ScreenFrame>
  );
}
