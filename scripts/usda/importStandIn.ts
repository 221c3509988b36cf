import { writeFileSync } from 'node:fs';
import { SR28_NUTRIENTS_BY_COLUMN } from '../../dev/nutrition/nutrientDefinitions';
import type { Measure, Sr28Record } from '../../dev/nutrition/standInResponse';
import { inRepo } from '../paths';
import type { joinReleases } from './joinReleases';

/** The indexes of the measure weights in ABBREV.txt. Each description is in the next column. */
const WEIGHT_COLUMNS = [48, 50];

/** Parses ".75 cup,  (1 NLEA serving)" as amount 0.75 and modifier "cup (1 NLEA serving)". */
function parseMeasure(grams: string, description: string): Measure {
  const [amount, ...words] = description.trim().split(/,? {2,}(?=\()| +/);
  return [Number(amount), words.join(' '), Number(grams)];
}

function buildSr28Record(columns: string[]): Sr28Record {
  const amounts = Object.keys(SR28_NUTRIENTS_BY_COLUMN)
    .map(index => columns[Number(index)])
    .map(cell => (cell ? Number(cell) : ''));
  const measures = WEIGHT_COLUMNS.filter(
    index => columns[index] && columns[index + 1],
  ).map(index => parseMeasure(columns[index], columns[index + 1]));
  return [amounts.join(','), ...measures];
}

/** Writes the SR28 nutrients and household measures that the USDA stand-in responds with. */
export function importStandIn(joinedFoods: ReturnType<typeof joinReleases>) {
  const lines = joinedFoods
    .flatMap(({ food, earlier }) =>
      earlier
        ? `"${food.fdcId}":${JSON.stringify(buildSr28Record(earlier.columns))}`
        : [],
    )
    .sort();
  writeFileSync(
    inRepo('dev/nutrition/sr28.generated.json'),
    `{\n${lines.join(',\n')}\n}\n`,
  );
  console.log(`Wrote stand-in data for ${lines.length} foods.`);
}
