import type { Favourite } from '../types/lists.type';
import { sortByProtein } from './search/foodIndex.helper';

/** Sorts by protein, descending. Favourites whose `food` is null come last. */
export const sortFavourites = (favourites: Favourite[]): Favourite[] =>
  sortByProtein(
    favourites.map(favourite => ({
      favourite,
      fdcId: favourite.foodId,
      name: favourite.food?.name ?? favourite.name,
      proteinPer100g: favourite.food?.proteinPer100g ?? -1,
    })),
  ).map(({ favourite }) => favourite);

export const findFavourite = (favourites: Favourite[], foodId: number) =>
  favourites.find(favourite => favourite.foodId === foodId);

export const insertFavourite = (favourites: Favourite[], added: Favourite) =>
  findFavourite(favourites, added.foodId)
    ? favourites
    : sortFavourites([...favourites, added]);

export const omitFavourite = (favourites: Favourite[], foodId: number) =>
  favourites.filter(favourite => favourite.foodId !== foodId);
