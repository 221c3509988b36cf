import { StyleSheet, View } from 'react-native';
import { Loaded } from '../components/Loaded';
import { PinnedSearchLayout } from '../components/PinnedSearchLayout';
import { RecipeGrid } from '../components/recipes/RecipeGrid';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { TabHeader } from '../components/TabHeader';
import { GUTTER } from '../constants/layout';
import { arrange } from '../constants/surfaces';
import { useLargeText } from '../hooks/useLargeText';
import { useRecipes } from '../hooks/useRecipes';
import { useSearchText } from '../hooks/useSearchText';

const header = (
  <TabHeader icon="restaurant" eyebrow="Protein per serving" title="Recipes" />
);

export function RecipesScreen() {
  const search = useSearchText();
  const recipesQuery = useRecipes();
  const searchLabel = useLargeText()
    ? 'Search recipes'
    : 'Search recipes or ingredients';
  return (
    <ScreenFrame>
      <PinnedSearchLayout
        header={header}
        field={<SearchField label={searchLabel} search={search} />}
      >
        {slot => (
          <View
            style={
              recipesQuery.isSuccess
                ? arrange.fill
                : [styles.placeholder, { paddingTop: slot.headroom }]
            }
          >
            <Loaded query={recipesQuery}>
              {recipes => (
                <RecipeGrid
                  {...slot}
                  recipes={recipes}
                  searchText={search.settled}
                  onSearch={search.replace}
                />
              )}
            </Loaded>
          </View>
        )}
      </PinnedSearchLayout>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: GUTTER },
});
