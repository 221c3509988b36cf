import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { GUTTER, space } from '../../constants/layout';
import type { FoodSearch } from '../../hooks/useFoodSearch';
import type { Food } from '../../types/food.type';
import { Button } from '../Button';
import { Disclaimer } from '../Disclaimer';
import { ReadFailure } from '../Loaded';
import { Skeleton } from '../Skeleton';
import { StateMessage } from '../StateMessage';
import { FoodRow } from './FoodRow';

const AnimatedList = Animated.createAnimatedComponent(FlashList<Food>);
// Holding the visible row in place would leave a new search scrolled down.
const NO_ANCHORING = { disabled: true };
const keyOf = (food: Food) => String(food.fdcId);

interface Props extends Pick<
  FlashListProps<Food>,
  'ListHeaderComponent' | 'onScroll'
> {
  search: FoodSearch;
  onPick(food: Food): void;
  /** Starts over with this text and no filters. */
  onRestart(text: string): void;
}

/** The ranked rows of a search, or what to do when there are none. */
export function FoodResults({
  search,
  onPick,
  onRestart,
  ...listProps
}: Props) {
  const { result, foods, loadMore, isError, retry } = search;
  const list = useRef<FlashListRef<Food>>(null);

  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [result]);

  const renderRow = useCallback(
    ({ item }: { item: Food }) => (
      <View style={styles.row}>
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
    return (
      <StateMessage
        icon="search"
        title="No foods match"
        detail="Check the spelling, or try fewer words."
      >
        <Button
          kind="soft"
          label="Clear filters"
          onPress={() => onRestart('')}
        />
      </StateMessage>
    );
  }

  return (
    <AnimatedList
      {...listProps}
      ref={list}
      testID="food-list"
      data={foods}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListFooterComponent={footer()}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: space.lg },
  row: { paddingBottom: space.sm },
});
