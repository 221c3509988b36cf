import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { useToast } from '../context/ToastContext';
import {
  findFavourite,
  insertFavourite,
  omitFavourite,
} from '../helpers/favourites.helper';
import { shortName } from '../helpers/foodName.helper';
import {
  addFavourite,
  listFavourites,
  removeFavourite,
} from '../storage/favourites.storage';
import type { Sql } from '../types/database.type';
import type { Food } from '../types/food.type';
import type { Favourite } from '../types/lists.type';
import { shareRowsByKey } from './shareRowsByKey';
import { useStoredWrite } from './useStoredWrite';
import { useUndoOffer } from './useUndoOffer';

const FAVOURITES_KEY = ['favourites'];

export const getFavouritesQuery = (db: Sql) =>
  queryOptions({
    queryKey: FAVOURITES_KEY,
    queryFn: () => listFavourites(db),
    structuralSharing: shareRowsByKey<Favourite>('foodId'),
    gcTime: Infinity,
  });

/** Sorted by protein, descending. Favourites whose `food` is null come last. */
export const useFavourites = () =>
  useQuery(getFavouritesQuery(useAppParts().db));

export function useFavouriteActions() {
  const { clock } = useAppParts();
  const client = useQueryClient();
  const write = useStoredWrite<Favourite[]>(FAVOURITES_KEY);
  const showToast = useToast();
  const offerUndo = useUndoOffer();

  return useMemo(() => {
    const starFood = (favourite: Favourite) =>
      write(
        db => addFavourite(db, favourite),
        list => insertFavourite(list, favourite),
      );

    async function unstarFood(favourite: Favourite) {
      const { foodId, food, name } = favourite;
      const { ok } = await write(
        db => removeFavourite(db, foodId),
        list => omitFavourite(list, foodId),
      );
      if (ok)
        offerUndo(
          `${food ? shortName(food) : name} removed from favourites`,
          () => starFood(favourite),
        );
    }

    async function toggleStar(food: Food) {
      // The cache includes optimistic updates that have not been rendered yet.
      const favourites = client.getQueryData<Favourite[]>(FAVOURITES_KEY) ?? [];
      const existing = findFavourite(favourites, food.fdcId);
      if (existing) return unstarFood(existing);
      const { ok } = await starFood({
        foodId: food.fdcId,
        name: food.name,
        food,
        addedAt: clock().toISOString(),
      });
      if (ok) showToast({ message: 'Added to favourites' });
    }

    return { toggleStar, unstarFood };
  }, [client, clock, offerUndo, showToast, write]);
}
