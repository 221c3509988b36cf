import type { Recipe } from '../../types/recipe.type';
import { AppText } from '../AppText';
import { NutrientTiles } from '../summary/NutrientTiles';
import { ProteinSummary } from '../summary/ProteinSummary';

export function RecipeNutrition({ recipe }: { recipe: Recipe }) {
  return (
    <ProteinSummary
      label="Protein per serving"
      proteinG={recipe.perServing.proteinG}
    >
      <NutrientTiles nutrients={recipe.perServing} />
      {recipe.incomplete && (
        <AppText variant="caption" colour="darkSecondary">
          These figures leave out food that is no longer available.
        </AppText>
      )}
    </ProteinSummary>
  );
}
