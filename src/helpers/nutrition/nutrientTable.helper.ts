import {
  NUTRIENT_NUMBERS,
  nutrientLabelsByNumber,
  nutrientNumbersByName,
} from '../../data/nutrientNames';
import type {
  NutrientRow,
  NutrientSection,
  UsdaNutrient,
  UsdaRecord,
} from '../../types/nutrition.type';

const MAIN_TITLE = 'Main nutrients';
const OTHER_TITLE = 'Other';

const MAIN_NUTRIENT_IDS: string[] = [
  NUTRIENT_NUMBERS.kcal,
  NUTRIENT_NUMBERS.protein,
  NUTRIENT_NUMBERS.fat,
  NUTRIENT_NUMBERS.carbohydrate,
  NUTRIENT_NUMBERS.fibre,
  NUTRIENT_NUMBERS.sugars,
  NUTRIENT_NUMBERS.water,
  NUTRIENT_NUMBERS.kJ,
];

// Sections go by rank, because USDA's heading rows put caffeine under "Amino acids".
const RANKED_SECTIONS = [
  { title: 'Minerals', minRank: 5200, maxRank: 6249 },
  { title: 'Vitamins', minRank: 6250, maxRank: 9599 },
  { title: 'Fats', minRank: 9600, maxRank: 16249 },
  { title: 'Amino acids', minRank: 16300, maxRank: 18100 },
];

const SECTION_TITLES = [
  MAIN_TITLE,
  ...RANKED_SECTIONS.map(({ title }) => title),
  OTHER_TITLE,
];

/** Carbon atoms and double bonds, as in "18:2". */
const FATTY_ACID_PATTERN = /\d+:\d/;

interface ClassifiedRow {
  row: NutrientRow;
  sectionTitle: string;
  sortOrder: number;
}

function getNutrientId({ number, name, unitName }: UsdaNutrient['nutrient']) {
  // Both energy rows are named "Energy", so the unit identifies them.
  if (unitName === 'kcal' || unitName === 'kJ')
    return NUTRIENT_NUMBERS[unitName];
  return number ?? nutrientNumbersByName.get(name) ?? `${name} (${unitName})`;
}

function classifyNutrient({ nutrient, amount }: UsdaNutrient): ClassifiedRow {
  const { name, unitName, rank = Number.MAX_SAFE_INTEGER } = nutrient;
  const id = getNutrientId(nutrient);
  const row: NutrientRow = {
    id,
    label: nutrientLabelsByNumber.get(id) ?? name,
    unit: unitName,
    per100g: amount,
    isNested: FATTY_ACID_PATTERN.test(name),
  };
  const mainIndex = MAIN_NUTRIENT_IDS.indexOf(id);
  if (mainIndex >= 0)
    return { row, sectionTitle: MAIN_TITLE, sortOrder: mainIndex };
  const section = RANKED_SECTIONS.find(
    ({ minRank, maxRank }) => rank >= minRank && rank <= maxRank,
  );
  return { row, sectionTitle: section?.title ?? OTHER_TITLE, sortOrder: rank };
}

/** Groups the nutrients of `record` into sections, without duplicates or empty sections. */
export function buildNutrientSections(record: UsdaRecord): NutrientSection[] {
  const rowsById = new Map<string, ClassifiedRow>();
  for (const classified of record.foodNutrients.map(classifyNutrient)) {
    if (!rowsById.has(classified.row.id))
      rowsById.set(classified.row.id, classified);
  }
  const sortedRows = [...rowsById.values()].sort(
    (a, b) => a.sortOrder - b.sortOrder,
  );
  return SECTION_TITLES.map(title => ({
    title,
    rows: sortedRows
      .filter(({ sectionTitle }) => sectionTitle === title)
      .map(({ row }) => row),
  })).filter(({ rows }) => rows.length > 0);
}

export const findProteinRow = (sections: NutrientSection[]) =>
  sections
    .flatMap(({ rows }) => rows)
    .find(({ id }) => id === NUTRIENT_NUMBERS.protein);
