const defineNutrient = (
  number: number,
  rank: number,
  name: string,
  unitName: string,
) => ({ number: String(number), name, rank, unitName });

export type NutrientDefinition = ReturnType<typeof defineNutrient>;

/** Heading rows, which USDA sends in `foodNutrients` without an `amount`. */
export const HEADINGS = [
  defineNutrient(951, 50, 'Proximates', 'g'),
  defineNutrient(956, 1100, 'Carbohydrates', 'g'),
  defineNutrient(300, 5200, 'Minerals', 'mg'),
  defineNutrient(952, 6250, 'Vitamins and Other Components', 'g'),
  defineNutrient(950, 9600, 'Lipids', 'g'),
  defineNutrient(500, 16250, 'Amino acids', 'g'),
];

export const CORE_NUTRIENTS = {
  energyKcal: defineNutrient(208, 300, 'Energy', 'kcal'),
  energyKj: defineNutrient(268, 400, 'Energy', 'kJ'),
  protein: defineNutrient(203, 600, 'Protein', 'g'),
  fat: defineNutrient(204, 800, 'Total lipid (fat)', 'g'),
  carbohydrate: defineNutrient(205, 1110, 'Carbohydrate, by difference', 'g'),
  fibre: defineNutrient(291, 1200, 'Fiber, total dietary', 'g'),
};

/** The nutrients that the catalogue lacks, by column index in SR28's ABBREV.txt. */
export const SR28_NUTRIENTS_BY_COLUMN = {
  2: defineNutrient(255, 100, 'Water', 'g'),
  6: defineNutrient(207, 1000, 'Ash', 'g'),
  9: defineNutrient(269, 1510, 'Sugars, total including NLEA', 'g'),
  10: defineNutrient(301, 5300, 'Calcium, Ca', 'mg'),
  11: defineNutrient(303, 5400, 'Iron, Fe', 'mg'),
  12: defineNutrient(304, 5500, 'Magnesium, Mg', 'mg'),
  13: defineNutrient(305, 5600, 'Phosphorus, P', 'mg'),
  14: defineNutrient(306, 5700, 'Potassium, K', 'mg'),
  15: defineNutrient(307, 5800, 'Sodium, Na', 'mg'),
  16: defineNutrient(309, 5900, 'Zinc, Zn', 'mg'),
  17: defineNutrient(312, 6000, 'Copper, Cu', 'mg'),
  18: defineNutrient(315, 6100, 'Manganese, Mn', 'mg'),
  19: defineNutrient(317, 6200, 'Selenium, Se', 'µg'),
  20: defineNutrient(401, 6300, 'Vitamin C, total ascorbic acid', 'mg'),
  21: defineNutrient(404, 6400, 'Thiamin', 'mg'),
  22: defineNutrient(405, 6500, 'Riboflavin', 'mg'),
  23: defineNutrient(406, 6600, 'Niacin', 'mg'),
  24: defineNutrient(410, 6700, 'Pantothenic acid', 'mg'),
  25: defineNutrient(415, 6800, 'Vitamin B-6', 'mg'),
  26: defineNutrient(417, 6900, 'Folate, total', 'µg'),
  27: defineNutrient(431, 7000, 'Folic acid', 'µg'),
  28: defineNutrient(432, 7100, 'Folate, food', 'µg'),
  29: defineNutrient(435, 7200, 'Folate, DFE', 'µg'),
  30: defineNutrient(421, 7220, 'Choline, total', 'mg'),
  31: defineNutrient(418, 7300, 'Vitamin B-12', 'µg'),
  32: defineNutrient(318, 7500, 'Vitamin A, IU', 'IU'),
  33: defineNutrient(320, 7420, 'Vitamin A, RAE', 'µg'),
  34: defineNutrient(319, 7430, 'Retinol', 'µg'),
  35: defineNutrient(322, 7450, 'Carotene, alpha', 'µg'),
  36: defineNutrient(321, 7440, 'Carotene, beta', 'µg'),
  37: defineNutrient(334, 7460, 'Cryptoxanthin, beta', 'µg'),
  38: defineNutrient(337, 7530, 'Lycopene', 'µg'),
  39: defineNutrient(338, 7560, 'Lutein + zeaxanthin', 'µg'),
  40: defineNutrient(323, 7905, 'Vitamin E (alpha-tocopherol)', 'mg'),
  41: defineNutrient(328, 8700, 'Vitamin D (D2 + D3)', 'µg'),
  42: defineNutrient(
    324,
    8650,
    'Vitamin D (D2 + D3), International Units',
    'IU',
  ),
  43: defineNutrient(430, 8800, 'Vitamin K (phylloquinone)', 'µg'),
  44: defineNutrient(606, 9700, 'Fatty acids, total saturated', 'g'),
  45: defineNutrient(645, 11400, 'Fatty acids, total monounsaturated', 'g'),
  46: defineNutrient(646, 12900, 'Fatty acids, total polyunsaturated', 'g'),
  47: defineNutrient(601, 15700, 'Cholesterol', 'mg'),
};
