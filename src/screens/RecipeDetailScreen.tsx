import { DetailHeader } from '../components/DetailHeader';
import { Loaded } from '../components/Loaded';
import { AddIngredientsButton } from '../components/recipes/AddIngredientsButton';
import { RecipeInstructions } from '../components/recipes/RecipeInstructions';
import { RecipeNutrition } from '../components/recipes/RecipeNutrition';
import { RecipeOverview } from '../components/recipes/RecipeOverview';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { StateMessage } from '../components/StateMessage';
import { useRecipe } from '../hooks/useRecipes';
import type { ScreenProps } from '../types/routes.type';

export function RecipeDetailScreen({ route }: ScreenProps<'RecipeDetail'>) {
  const recipeQuery = useRecipe(route.params.recipeId);
  return (
    <ScreenFrame>
      <DetailHeader title="Recipe" />
      <ScrollingBody testID="recipe-detail">
        <Loaded query={recipeQuery}>
          {recipe =>
            recipe ? (
              <>
                <RecipeOverview recipe={recipe} />
                <AddIngredientsButton key={recipe.id} recipe={recipe} />
                <RecipeNutrition recipe={recipe} />
                <RecipeInstructions recipe={recipe} />
              </>
            ) : (
              <StateMessage
                icon="help"
                title="Recipe no longer available"
                detail="Go back and choose another."
              />
            )
          }
        </Loaded>
      </ScrollingBody>
    </ScreenFrame>
  );
}
