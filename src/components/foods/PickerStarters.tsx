import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { useFavourites } from '../../hooks/useFavourites';
import { useEverydayFoods } from '../../hooks/useFoods';
import type { Food } from '../../types/food.type';
import { AppText } from '../AppText';
import { Loaded } from '../Loaded';
import { rowListProps, rowSpacing } from '../rowList';
import { FoodRow } from './FoodRow';

const section = (title: string, foods: Food[]) =>
  foods.length > 0 ? [title, ...foods] : [];

/** What the picker offers before anything is typed: favourites, then everyday foods. */
export const PickerStarters = memo(function PickerStarters({
  onPick,
}: {
  onPick(food: Food): void;
}) {
  const favourites =
    useFavourites().data?.flatMap(favourite => favourite.food ?? []) ?? [];
  const starred = new Set(favourites.map(food => food.fdcId));
  return (
    <Loaded query={useEverydayFoods()}>
      {everyday => (
        <FlashList
          {...rowListProps}
          data={[
            ...section('Favourites', favourites),
            ...section(
              'Everyday foods',
              everyday.filter(food => !starred.has(food.fdcId)),
            ),
          ]}
          keyExtractor={item =>
            typeof item === 'string' ? item : String(item.fdcId)
          }
          getItemType={item => typeof item}
          renderItem={({ item }) => (
            <View style={rowSpacing}>
              {typeof item === 'string' ? (
                <AppText
                  role="heading"
                  variant="small"
                  weight="bold"
                  style={styles.title}
                >
                  {item}
                </AppText>
              ) : (
                <FoodRow plain food={item} onPress={onPick} />
              )}
            </View>
          )}
        />
      )}
    </Loaded>
  );
});

const styles = StyleSheet.create({ title: { paddingTop: space.xs } });
