import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { FoodSearch } from '../../hooks/useFoodSearch';
import type { Food } from '../../types/food.type';
import type { FoodQuery } from '../../types/search.type';
import { Disclaimer } from '../Disclaimer';
import { ReadFailure } from '../Loaded';
import { rowListProps, rowSpacing } from '../rowList';
import { Skeleton } from '../Skeleton';
import { FoodRow } from './FoodRow';
import { NoFoods } from './NoFoods';

const AnimatedList = Animated.createAnimatedComponent(FlashList<Food>);
const keyOf = (food: Food) => String(food.fdcId);

interface Props extends Pick<
  FlashListProps<Food>,
  'ListHeaderComponent' | 'onScroll'
> {
  search: FoodSearch;
  onPick(food: Food): void;
  onSearch(query: FoodQuery): void;
}

/** The ranked rows of a search, or what to do when there are none. */
export function FoodResults({ search, onPick, onSearch, ...listProps }: Props) {
  const { result, foods, loadMore, isError, retry } = search;
  const list = useRef<FlashListRef<Food>>(null);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [result]);

  const renderRow = useCallback(
    ({ item }: { item: Food }) => (
      <View style={rowSpacing}>
        <FoodRow food={item} onPress={onPick} />
      </View>
    ),
    [onPick],
  );

  function footer() {
    if (isError) return <ReadFailure onRetry={retry} />;
    if (!result) return <Skeleton rows={6} />;
    if (foods.length < result.ranks.length) return <Skeleton rows={2} />;
    if (foods.length > 0) return <Disclaimer />;
    return <NoFoods suggestion={result.suggestion} onSearch={onSearch} />;
  }

  return (
    <AnimatedList
      {...rowListProps}
      {...listProps}
      ref={list}
      testID="food-list"
      data={foods}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListFooterComponent={footer()}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
    />
  );
}
