import { writeFileSync } from 'node:fs';
import { foodGroups } from '../../src/data/foodGroups';
import type { UsdaFood } from '../../src/types/food.type';
import { inRepo } from '../paths';
import { importStandIn } from './importStandIn';
import { CORE_FIELDS, joinReleases, roundsTo } from './joinReleases';
import { readLegacy, readSr28 } from './releases';

/** The groups of the foods that SR28 lacks, by how their names start. */
const NEW_FOOD_GROUPS: Record<string, RegExp> = {
  'Baby foods': /^(babyfood|infant formula|toddler)/i,
  Bakery: /^cookies/i,
  'Dairy & eggs': /^(butter|yogurt)/i,
  'Fats & oils': /^margarine/i,
  'Fish & seafood': /^fish/i,
  Fruits: /^(baobab|cherry|peach|plantains|raisins|raspberr)/i,
  Poultry: /^turkey/i,
  'Ready meals': /^rice-a-roni/i,
  'Sausages & deli': /^(ham|sausage)/i,
  Vegetables: /^potato/i,
};

function groupOfNewFood(name: string): number {
  const group = foodGroups.find(each => NEW_FOOD_GROUPS[each.name]?.test(name));
  if (!group) throw new Error(`No group is known for "${name}".`);
  return group.id;
}

const joinedFoods = joinReleases(readLegacy(), readSr28());
const foods = joinedFoods.map(({ food, earlier }): UsdaFood => {
  const core = { ...food.core };
  // One decimal alone would put 9.99 g in the 10 g band.
  for (const field of CORE_FIELDS) {
    const fine = earlier?.core[field] ?? null;
    if (fine !== null && roundsTo(fine, core[field])) core[field] = fine;
  }
  return {
    fdcId: food.fdcId,
    name: food.name,
    groupId: earlier?.groupId ?? groupOfNewFood(food.name),
    ...core,
  };
});

const lines = foods
  .sort((a, b) => a.fdcId - b.fdcId)
  .map(food => JSON.stringify(food));
writeFileSync(
  inRepo('src/data/foods.generated.json'),
  `[\n${lines.join(',\n')}\n]\n`,
);
console.log(`Wrote ${foods.length} foods.`);

importStandIn(joinedFoods);
