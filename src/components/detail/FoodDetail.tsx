import { useState } from 'react';
import { formatProteinPer100g } from '../../helpers/format.helper';
import { nutrientsIn } from '../../helpers/nutrients.helper';
import type { Food } from '../../types/food.type';
import type { ServingOption } from '../../types/nutrition.type';
import { NutrientTiles } from '../summary/NutrientTiles';
import { ProteinSummary } from '../summary/ProteinSummary';
import { FoodActions } from './FoodActions';
import { FoodFacts } from './FoodFacts';
import { FoodHeading } from './FoodHeading';
import { FullNutrition } from './FullNutrition';

export function FoodDetail({ food }: { food: Food }) {
  const [selectedServing, setSelectedServing] = useState<ServingOption>();
  return (
    <>
      <FoodHeading food={food} />
      <ProteinSummary
        label="Protein per 100 g"
        proteinG={food.proteinPer100g}
        figure={`${formatProteinPer100g(food.proteinPer100g)} g`}
      >
        <NutrientTiles nutrients={nutrientsIn(food, 100)} />
      </ProteinSummary>
      <FoodActions food={food} servingGrams={selectedServing?.grams} />
      <FoodFacts food={food} />
      <FullNutrition
        fdcId={food.fdcId}
        selectedServing={selectedServing}
        onSelectServing={setSelectedServing}
      />
    </>
  );
}
