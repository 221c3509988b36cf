import { findFavourite } from '../../helpers/favourites.helper';
import { useFavouriteActions, useFavourites } from '../../hooks/useFavourites';
import type { Food } from '../../types/food.type';
import { IconButton } from '../IconButton';

export function FavouriteStar({ food }: { food: Food }) {
  const { data: favourites = [] } = useFavourites();
  const { toggleStar } = useFavouriteActions();
  const isFavourite = findFavourite(favourites, food.fdcId) !== undefined;
  return (
    <IconButton
      tile
      icon={isFavourite ? 'star' : 'star-outline'}
      colour={isFavourite ? 'star' : 'brand'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={() => toggleStar(food)}
    />
  );
}
