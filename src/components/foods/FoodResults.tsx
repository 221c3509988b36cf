import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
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
const FIRST_PASS_ROW_COUNT = 5;
const getKey = (food: Food) => String(food.fdcId);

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

  // A new result renders its visible rows first, and the rest after one frame.
  // useDeferredValue is unsafe here: FlashList mutates its layout state in renders that React may discard.
  const [paintedResult, setPaintedResult] = useState(result);
  const isFirstPass = paintedResult !== result;
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedResult(result));
    return () => cancelAnimationFrame(frameId);
  }, [result]);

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

  function renderFooter() {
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
      data={isFirstPass ? foods.slice(0, FIRST_PASS_ROW_COUNT) : foods}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListFooterComponent={renderFooter()}
      onEndReached={isFirstPass ? undefined : loadMore}
      onEndReachedThreshold={2}
    />
  );
}
