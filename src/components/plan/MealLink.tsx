import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { formatEnergy } from '../../helpers/format.helper';
import { describeMeal } from '../../helpers/plan.helper';
import { useOpenFood, useOpenRecipe } from '../../hooks/useAppNavigation';
import { useLargeText } from '../../hooks/useLargeText';
import type { Meal } from '../../types/plan.type';
import { AppText } from '../AppText';
import { FoodPicture } from '../foods/FoodPicture';
import { RecipeImage } from '../recipes/RecipeImage';
import { Tappable } from '../Tappable';

const THUMBNAIL_SIZE = 62;

function MealThumbnail({ meal }: { meal: Meal }) {
  if ('recipe' in meal)
    return (
      <RecipeImage
        imageAsset={meal.recipe.imageAsset}
        style={styles.thumbnail}
      />
    );
  return (
    meal.food && (
      <FoodPicture picture={meal.food.picture} size={THUMBNAIL_SIZE} />
    )
  );
}

/** Shows the recipe or food of `meal`, and opens its detail screen. */
export const MealLink = memo(function MealLink({ meal }: { meal: Meal }) {
  const largeText = useLargeText();
  const openRecipe = useOpenRecipe();
  const openFood = useOpenFood();
  const { title, amount } = describeMeal(meal);
  const energy = formatEnergy(meal.nutrients.energyKcal);

  function openDetail() {
    if ('recipe' in meal) openRecipe(meal.recipe);
    else openFood({ fdcId: meal.foodId });
  }

  return (
    <Tappable
      aria-label={`${title}. ${amount}. ${energy}`}
      onPress={openDetail}
      style={[arrange.fill, !largeText && arrange.row, styles.link]}
    >
      <MealThumbnail meal={meal} />
      <View style={!largeText && arrange.fill}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" colour="secondary">
          {amount} · {energy}
        </AppText>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  link: { gap: 10, padding: space.sm, paddingRight: 0 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.control,
  },
});
