import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { FOOD_GONE } from '../../constants/wording';
import { shortName } from '../../helpers/foodName.helper';
import { formatWeight } from '../../helpers/format.helper';
import { useLargeText } from '../../hooks/useLargeText';
import type { Ingredient } from '../../types/recipe.type';
import { AppText } from '../AppText';
import { FoodPicture } from '../foods/FoodPicture';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

interface Props {
  ingredient: Ingredient;
  onPress(): void;
}

export function IngredientLink({ ingredient, onPress }: Props) {
  const { foodId, food, grams, measure, note } = ingredient;
  const largeText = useLargeText();
  const name = food ? shortName(food) : FOOD_GONE;
  const weight = formatWeight(grams);
  const caption = [measure, note].filter(Boolean).join(', ');
  return (
    <Tappable
      testID={`ingredient-${foodId}`}
      aria-label={[name, weight, caption].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[arrange.row, styles.row]}
    >
      {food && !largeText && <FoodPicture picture={food.picture} size={34} />}
      <View style={[arrange.fill, !largeText && arrange.row]}>
        <View style={!largeText && arrange.fill}>
          <AppText>{name}</AppText>
          {caption !== '' && (
            <AppText variant="caption" colour="secondary">
              {caption}
            </AppText>
          )}
        </View>
        <AppText weight="bold" tabular>
          {weight}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} colour="faint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 10,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
