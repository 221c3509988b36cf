import { useDeferredValue } from 'react';
import type { Recipe } from '../../types/recipe.type';
import { Disclaimer } from '../Disclaimer';
import { Skeleton } from '../Skeleton';
import { IngredientsCard } from './IngredientsCard';
import { StepsCard } from './StepsCard';

/** The ingredients and steps. They start below the viewport, so they are deferred past the screen's first render. */
export function RecipeInstructions({ recipe }: { recipe: Recipe }) {
  const deferredRecipe = useDeferredValue<Recipe | null>(recipe, null);
  if (deferredRecipe === null) return <Skeleton rows={2} />;
  return (
    <>
      <IngredientsCard recipe={deferredRecipe} />
      <StepsCard steps={deferredRecipe.steps} />
      <Disclaimer />
    </>
  );
}
