import type { Catalogue } from '../../src/types/catalogue.type';
import type { UsdaFood } from '../../src/types/food.type';

/** Greater than every real fdcId. */
const COPY_ID_OFFSET = 1_000_000;

/** Maps the `fdcId` of a copy to that of the real food. */
export const getOriginalId = (fdcId: number) => fdcId % COPY_ID_OFFSET;

/** Repeats the foods under new ids and names. The first copy is the real one. */
const repeatFoods = (foods: UsdaFood[], times: number): UsdaFood[] =>
  Array.from({ length: times }, (_, copy) =>
    copy === 0
      ? foods
      : foods.map(food => ({
          ...food,
          fdcId: food.fdcId + copy * COPY_ID_OFFSET,
          name: `${food.name}, copy${copy}`,
        })),
  ).flat();

/** A catalogue several times the real size, for the benchmark. */
export const enlargeCatalogue = (
  { version, load }: Catalogue,
  times: number,
): Catalogue => ({
  version: `${version} × ${times}`,
  async load() {
    const content = await load();
    return { ...content, foods: repeatFoods(content.foods, times) };
  },
});
