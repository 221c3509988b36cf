import type { Catalogue } from './catalogue.type';
import type { SqlConnection } from './database.type';
import type { Connection, NutritionSource } from './nutrition.type';

export type Clock = () => Date;

/** What an entry hands to `App`. */
export interface AppParts {
  openDatabase(): Promise<SqlConnection>;
  nutritionSource: NutritionSource;
  connection: Connection;
  clock: Clock;
  catalogue: Catalogue;
  /** The text size, where the platform does not report it, as a browser does not. */
  textScale?: number;
}
