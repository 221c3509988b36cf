export type Band = 'high26' | 'mid10' | 'low5' | 'veryLow';

/** The strictest diet that a food suits. */
export type Diet = 'meat' | 'fish' | 'vegetarian' | 'vegan';

/** The five offline values, per 100 g. */
export interface CoreValues {
  proteinPer100g: number;
  energyKcal: number;
  fatG: number;
  carbG: number;
  /** Null where USDA reports none, which is not zero. */
  fibreG: number | null;
}

export interface UsdaFood extends CoreValues {
  /** The food's id everywhere in the app, stable across catalogue versions. */
  fdcId: number;
  name: string;
  groupId: number;
}

export interface FoodGroup {
  /** USDA's group code, divided by 100. */
  id: number;
  name: string;
  picture: string;
}

export interface Serving {
  /** "1 large", without the weight. */
  label: string;
  grams: number;
}

export interface EverydayFacts {
  serving: Serving;
  diet: Diet;
  readyToEat: boolean;
  avoidInPregnancy: boolean;
  /** Protein powders and bars, which the app lists but never suggests. */
  supplement: boolean;
}

export interface EverydayEntry extends EverydayFacts {
  fdcId: number;
  plainName: string;
}

/** A food as the screens get it. */
export interface Food extends UsdaFood {
  band: Band;
  groupName: string;
  picture: string;
  plainName: string | null;
  everyday: EverydayFacts | null;
}

export interface EverydayFood extends Food {
  plainName: string;
  everyday: EverydayFacts;
}

/** The core nutrients in an amount of one food, or of several. */
export interface Nutrients {
  proteinG: number;
  energyKcal: number;
  fatG: number;
  carbG: number;
  /** Null when no food in the amount reports fibre. */
  fibreG: number | null;
  /** Some food in the amount reports no fibre, so `fibreG` is a lower bound. */
  fibreIncomplete: boolean;
}
