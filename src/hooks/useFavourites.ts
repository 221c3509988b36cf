import { useQuery, useQueryClient } from '@tanstack/react-query';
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
import type { Food } from '../types/food.type';
import type { Favourite } from '../types/lists.type';
import { shareRowsByKey } from './shareRowsByKey';
import { useStoredWrite } from './useStoredWrite';
import { useUndoOffer } from './useUndoOffer';

const FAVOURITES_KEY = ['favourites'];

/** In protein order, and last those whose food has gone. */
export function useFavourites() {
  const { db } = useAppParts();
  return useQuery({
    queryKey: FAVOURITES_KEY,
    queryFn: () => listFavourites(db),
    structuralSharing: shareRowsByKey<Favourite>('foodId'),
    gcTime: Infinity,
  });
}

export function useFavouriteActions() {
  const { clock } = useAppParts();
  const client = useQueryClient();
  const write = useStoredWrite<Favourite[]>(FAVOURITES_KEY);
  const toast = useToast();
  const offerUndo = useUndoOffer();

  return useMemo(() => {
    const add = (favourite: Favourite) =>
      write(
        db => addFavourite(db, favourite),
        list => insertFavourite(list, favourite),
      );

    async function remove(favourite: Favourite) {
      const { foodId, food, name } = favourite;
      const { ok } = await write(
        db => removeFavourite(db, foodId),
        list => omitFavourite(list, foodId),
      );
      if (ok)
        offerUndo(
          `${food ? shortName(food) : name} removed from favourites`,
          () => add(favourite),
        );
    }

    async function toggle(food: Food) {
      // The cache knows of a tap before the screen has rendered it.
      const latest = client.getQueryData<Favourite[]>(FAVOURITES_KEY) ?? [];
      const starred = findFavourite(latest, food.fdcId);
      if (starred) return remove(starred);
      const { ok } = await add({
        foodId: food.fdcId,
        name: food.name,
        food,
        addedAt: clock().toISOString(),
      });
      if (ok) toast({ message: 'Added to favourites' });
    }

    return { toggle, remove };
  }, [client, clock, offerUndo, toast, write]);
}
