import { memo, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridProps,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import { motionMs, space, TARGET } from '../../constants/layout';
import { useGroceryActions } from '../../hooks/useGrocery';
import type { GroceryItem } from '../../types/lists.type';
import { GroceryRow } from './GroceryRow';

export const ROW_GAP = space.sm;

interface Props {
  items: GroceryItem[];
  /** How many of `items` to mount. */
  rowCount: number;
  scrollRef: SortableGridProps<GroceryItem>['scrollableRef'];
}

export const SortableGroceryRows = memo(function SortableGroceryRows({
  items,
  rowCount,
  scrollRef,
}: Props) {
  const { moveItem } = useGroceryActions();
  // The grid keeps its own order after a drop, so a failed write remounts it.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const lastIndex = items.length - 1;

  const renderRow = useCallback<SortableGridRenderItem<GroceryItem>>(
    ({ item, index }) => (
      <GroceryRow
        item={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
      />
    ),
    [lastIndex],
  );

  async function handleDragEnd({
    key,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<GroceryItem>) {
    if (toIndex === fromIndex) return;
    const { ok } = await moveItem(key, toIndex - fromIndex);
    if (!ok) setFailedMoveCount(count => count + 1);
  }

  return (
    <Sortable.Grid
      key={failedMoveCount}
      data={items.slice(0, rowCount)}
      renderItem={renderRow}
      rowGap={ROW_GAP}
      scrollableRef={scrollRef}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      dragActivationFailOffset={TARGET}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      activationAnimationDuration={motionMs.popUp}
      dropAnimationDuration={motionMs.popUp}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => Keyboard.dismiss()}
      onDragEnd={handleDragEnd}
    />
  );
});
