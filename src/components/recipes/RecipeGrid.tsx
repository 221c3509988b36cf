import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import Animated from 'react-native-reanimated';
import { GUTTER, space } from '../../constants/layout';
import { formatCount } from '../../helpers/format.helper';
import { useOpenRecipe } from '../../hooks/useAppNavigation';
import { useLargeText } from '../../hooks/useLargeText';
import { useRecipeSearch } from '../../hooks/useRecipes';
import type { Recipe } from '../../types/recipe.type';
import { LiveText } from '../LiveText';
import type { ListSlot } from '../PinnedSearchLayout';
import { OtherNamesLine } from '../SearchHints';
import { NoRecipes } from './NoRecipes';
import { RecipeCard } from './RecipeCard';

const CELL_PADDING = space.md / 2;
const INITIAL_ROW_COUNT = 3;

interface Props extends ListSlot {
  recipes: Recipe[];
  searchText: string;
  onSearch(text: string): void;
}

/** The recipes that match `searchText`. Memoised, so keystrokes within the debounce do not render it. */
export const RecipeGrid = memo(function RecipeGrid({
  recipes,
  searchText,
  onSearch,
  headroom,
  onScroll,
}: Props) {
  const { matches, otherNames, suggestion } = useRecipeSearch(
    recipes,
    searchText,
  );
  const openRecipe = useOpenRecipe();
  const columnCount = useLargeText() ? 1 : 2;
  const listRef = useRef<FlatList<Recipe>>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <Animated.FlatList
      // FlatList must be remounted when numColumns changes.
      key={columnCount}
      ref={listRef}
      testID="recipe-list"
      data={matches}
      numColumns={columnCount}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <RecipeCard recipe={item} onPress={openRecipe} />
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.header, { paddingTop: headroom }]}>
          <OtherNamesLine names={otherNames} />
          <LiveText testID="recipe-count" variant="caption" weight="bold">
            {formatCount(matches.length, 'recipe')}
          </LiveText>
        </View>
      }
      ListEmptyComponent={
        <NoRecipes suggestion={suggestion} onSearch={onSearch} />
      }
      onScroll={onScroll}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER - CELL_PADDING,
    paddingBottom: space.lg,
  },
  header: { gap: space.xs, paddingHorizontal: CELL_PADDING, paddingBottom: 2 },
  cell: { padding: CELL_PADDING },
});
