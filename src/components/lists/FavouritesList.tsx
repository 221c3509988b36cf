import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { View } from 'react-native';
import { formatCount } from '../../helpers/format.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFavourites } from '../../hooks/useFavourites';
import type { Favourite } from '../../types/lists.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Loaded } from '../Loaded';
import { rowListProps, rowSpacing } from '../rowList';
import { StateMessage } from '../StateMessage';
import { FavouriteRow } from './FavouriteRow';
import { ListHint } from './ListHint';

const getKey = (favourite: Favourite) => String(favourite.foodId);

const renderRow: ListRenderItem<Favourite> = ({ item }) => (
  <View style={rowSpacing}>
    <FavouriteRow favourite={item} />
  </View>
);

function EmptyFavourites() {
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon="star-outline"
      title="Star foods to see them here"
      detail="Open a food and tap its star. Your favourites are ranked by protein."
    >
      <Button
        label="Browse foods"
        onPress={() =>
          navigation.navigate('FoodsTab', { screen: 'Foods', pop: true })
        }
      />
    </StateMessage>
  );
}

export function FavouritesList() {
  const query = useFavourites();
  const favourites = query.isSuccess ? query.data : [];
  const hasFavourites = favourites.length > 0;

  return (
    <FlashList
      {...rowListProps}
      testID="favourites-list"
      data={favourites}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={
        hasFavourites ? (
          <AppText variant="small" colour="secondary" style={rowSpacing}>
            <AppText variant="small" weight="bold">
              {formatCount(favourites.length, 'favourite')}
            </AppText>
            {' · protein per 100 g'}
          </AppText>
        ) : null
      }
      ListFooterComponent={
        hasFavourites ? <ListHint>Swipe left to remove</ListHint> : null
      }
      ListEmptyComponent={
        <Loaded query={query}>{() => <EmptyFavourites />}</Loaded>
      }
    />
  );
}
