import { DetailHeader } from '../components/DetailHeader';
import { Disclaimer } from '../components/Disclaimer';
import { Loaded } from '../components/Loaded';
import { AddIngredientsButton } from '../components/recipes/AddIngredientsButton';
import { IngredientsCard } from '../components/recipes/IngredientsCard';
import { RecipeNutrition } from '../components/recipes/RecipeNutrition';
import { RecipeOverview } from '../components/recipes/RecipeOverview';
import { StepsCard } from '../components/recipes/StepsCard';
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
                <IngredientsCard recipe={recipe} />
                <StepsCard steps={recipe.steps} />
                <Disclaimer />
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
