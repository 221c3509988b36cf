import { View } from 'react-native';
import { arrange } from '../../constants/surfaces';
import { formatCount } from '../../helpers/format.helper';
import { useOpenFood } from '../../hooks/useAppNavigation';
import type { Recipe } from '../../types/recipe.type';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IngredientLink } from './IngredientLink';

export function IngredientsCard({ recipe }: { recipe: Recipe }) {
  const openFood = useOpenFood();
  return (
    <Card>
      <View style={arrange.apart}>
        <AppText role="heading" variant="heading">
          Ingredients
        </AppText>
        <AppText variant="caption" colour="secondary">
          For {formatCount(recipe.servings, 'serving')}
        </AppText>
      </View>
      <View>
        {recipe.ingredients.map(ingredient => (
          <IngredientLink
            key={ingredient.foodId}
            ingredient={ingredient}
            onPress={() => openFood({ fdcId: ingredient.foodId })}
          />
        ))}
      </View>
    </Card>
  );
}
