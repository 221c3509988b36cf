import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { useFavourites } from '../../hooks/useFavourites';
import { useEverydayFoods } from '../../hooks/useFoods';
import type { Food } from '../../types/food.type';
import type { Favourite } from '../../types/lists.type';
import { AppText } from '../AppText';
import { Loaded } from '../Loaded';
import { flatRowListProps, rowSpacing } from '../rowList';
import { FoodRow } from './FoodRow';

/** A string item is a section title. */
type ListItem = string | Food;

const createSection = (title: string, foods: Food[]): ListItem[] =>
  foods.length > 0 ? [title, ...foods] : [];

function createItems(favourites: Favourite[], everydayFoods: Food[]) {
  const favouriteFoods = favourites.flatMap(({ food }) => food ?? []);
  const favouriteIds = new Set(favouriteFoods.map(food => food.fdcId));
  return [
    ...createSection('Favourites', favouriteFoods),
    ...createSection(
      'Everyday foods',
      everydayFoods.filter(food => !favouriteIds.has(food.fdcId)),
    ),
  ];
}

const getItemKey = (item: ListItem) =>
  typeof item === 'string' ? item : String(item.fdcId);

function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="caption"
      colour="secondary"
      style={styles.title}
    >
      <AppText variant="caption" weight="bold">
        {title}
      </AppText>{' '}
      · protein per 100 g
    </AppText>
  );
}

/** The picker's rows for an empty search: favourites, then everyday foods. */
export const PickerStarters = memo(function PickerStarters({
  onPick,
}: {
  onPick(food: Food): void;
}) {
  const favouritesQuery = useFavourites();
  const everydayQuery = useEverydayFoods();

  const renderItem = ({ item }: { item: ListItem }) => (
    <View style={rowSpacing}>
      {typeof item === 'string' ? (
        <SectionTitle title={item} />
      ) : (
        <FoodRow plain food={item} onPress={onPick} />
      )}
    </View>
  );

  // Waits for both queries, because late favourites would shift rows during a tap.
  return (
    <Loaded query={favouritesQuery}>
      {favourites => (
        <Loaded query={everydayQuery}>
          {everydayFoods => (
            <FlatList
              {...flatRowListProps}
              data={createItems(favourites, everydayFoods)}
              keyExtractor={getItemKey}

              renderItem={renderItem}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
});

const styles = StyleSheet.create({ title: { paddingTop: space.xs } });
