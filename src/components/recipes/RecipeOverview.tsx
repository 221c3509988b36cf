import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { MEAL_SLOTS } from '../../constants/mealSlots';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { formatGrams } from '../../helpers/format.helper';
import { formatRecipeTime, getDietLabel } from '../../helpers/recipe.helper';
import { useLargeText } from '../../hooks/useLargeText';
import type { Recipe } from '../../types/recipe.type';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { RecipeImage } from './RecipeImage';

function Attribute({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View style={[arrange.row, styles.attribute]}>
      <Icon name={icon} size={15} />
      <AppText variant="small" weight="semibold" style={arrange.shrink}>
        {label}
      </AppText>
    </View>
  );
}

/** The hero image, title, summary and attributes of a recipe. */
export function RecipeOverview({ recipe }: { recipe: Recipe }) {
  const largeText = useLargeText();
  const dietLabel = getDietLabel(recipe);
  return (
    <>
      <RecipeImage imageAsset={recipe.imageAsset} style={styles.hero}>
        {!largeText && (
          <View style={styles.badge}>
            <AppText variant="small" weight="bold" colour="onBrand">
              {formatGrams(recipe.perServing.proteinG)} protein per serving
            </AppText>
          </View>
        )}
      </RecipeImage>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {recipe.title}
        </AppText>
        <AppText variant="small" colour="secondary">
          {recipe.summary}
        </AppText>
        <View style={styles.attributes}>
          <Attribute icon="people" label={`Serves ${recipe.servings}`} />
          <Attribute icon="time" label={formatRecipeTime(recipe)} />
          <Attribute {...MEAL_SLOTS[recipe.meal]} />
          {dietLabel !== null && <Attribute icon="leaf" label={dietLabel} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: radius.hero,
  },
  badge: {
    margin: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: palette.brand,
  },
  text: { gap: space.xs },
  attributes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
    paddingTop: space.xs,
  },
  attribute: { gap: space.xs, maxWidth: '100%' },
});
