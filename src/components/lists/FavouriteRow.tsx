import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { FOOD_GONE } from '../../constants/wording';
import { useOpenFood } from '../../hooks/useAppNavigation';
import { useFavouriteActions } from '../../hooks/useFavourites';
import type { Favourite } from '../../types/lists.type';
import { AppText } from '../AppText';
import { FoodRow } from '../foods/FoodRow';
import { IconButton } from '../IconButton';
import { SwipeToRemove } from './SwipeToRemove';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];

export const FavouriteRow = memo(function FavouriteRow({
  favourite,
}: {
  favourite: Favourite;
}) {
  const openFood = useOpenFood();
  const actions = useFavouriteActions();
  const removeRow = () => actions.unstarFood(favourite);

  return (
    <SwipeToRemove label="Remove" onRemove={removeRow}>
      {isSwiping =>
        favourite.food ? (
          <FoodRow
            food={favourite.food}
            onPress={food => {
              if (!isSwiping) openFood(food);
            }}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'remove') removeRow();
            }}
          />
        ) : (
          <View style={[surfaces.row, arrange.row, styles.missingFood]}>
            <View style={arrange.fill}>
              <AppText weight="semibold">{favourite.name}</AppText>
              <AppText variant="caption" colour="notice">
                {FOOD_GONE}
              </AppText>
            </View>
            <IconButton
              icon="trash-outline"
              colour="danger"
              label={`Remove ${favourite.name}`}
              onPress={isSwiping ? undefined : removeRow}
            />
          </View>
        )
      }
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  missingFood: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
});
