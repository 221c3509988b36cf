import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { surfaces } from '../../constants/surfaces';
import { formatGrams } from '../../helpers/format.helper';
import { formatRecipeTime, getDietLabel } from '../../helpers/recipe.helper';
import type { Recipe } from '../../types/recipe.type';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { RecipeImage } from './RecipeImage';

interface Props {
  recipe: Recipe;
  onPress(recipe: Recipe): void;
}

export const RecipeCard = memo(function RecipeCard({ recipe, onPress }: Props) {
  const protein = `${formatGrams(recipe.perServing.proteinG)} protein`;
  const details = `${formatRecipeTime(recipe)} · serves\u00a0${recipe.servings}`;
  const dietLabel = getDietLabel(recipe);
  const labelParts = [
    recipe.title,
    `${protein} per serving`,
    details,
    dietLabel,
  ];
  return (
    <Tappable
      testID={`recipe-card-${recipe.id}`}
      aria-label={labelParts.filter(Boolean).join('. ')}
      onPress={() => onPress(recipe)}
      style={[surfaces.card, styles.card]}
    >
      <RecipeImage imageAsset={recipe.imageAsset} style={styles.image}>
        <View style={styles.badge}>
          <AppText variant="caption" weight="bold" colour="darkText">
            {protein}
          </AppText>
        </View>
      </RecipeImage>
      <View style={styles.body}>
        <AppText weight="bold">{recipe.title}</AppText>
        <AppText variant="caption" colour="secondary">
          {details}
        </AppText>
        {dietLabel !== null && (
          <AppText variant="caption" weight="semibold" colour="brand">
            {dietLabel}
          </AppText>
        )}
      </View>
    </Tappable>
  );
});

const INNER_RADIUS = radius.card - surfaces.card.borderWidth;

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  image: {
    width: '100%',
    aspectRatio: 1.2,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    borderTopLeftRadius: INNER_RADIUS,
    borderTopRightRadius: INNER_RADIUS,
  },
  badge: {
    margin: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.dark,
  },
  body: { gap: 3, padding: 10 },
});
