import { FoodBrowser } from '../components/foods/FoodBrowser';
import { PinnedSearchLayout } from '../components/PinnedSearchLayout';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { ReferencePill } from '../components/summary/ReferencePill';
import { TabHeader } from '../components/TabHeader';
import { useIndexPrefetch } from '../hooks/useFoodSearch';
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
  useIndexPrefetch();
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
            onReplaceText={search.replace}
          />
        )}
      </PinnedSearchLayout>
    </ScreenFrame>
  );
}
