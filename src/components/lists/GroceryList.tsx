import type { ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGrocery } from '../../hooks/useGrocery';
import { useIncrementalRowCount } from '../../hooks/useIncrementalRowCount';
import { Button } from '../Button';
import { Loaded } from '../Loaded';
import { ScrollingBody } from '../ScrollingBody';
import { Skeleton } from '../Skeleton';
import { StateMessage } from '../StateMessage';
import { GroceryProgress } from './GroceryProgress';
import { MIN_ROW_HEIGHT } from './GroceryRow';
import { ListHint } from './ListHint';
import { ROW_GAP, SortableGroceryRows } from './SortableGroceryRows';

function EmptyGrocery() {
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon="basket-outline"
      title="Your grocery list is empty"
      detail="Type an item above, or add one from any food or recipe."
    >
      <Button
        kind="soft"
        label="Browse recipes"
        onPress={() =>
          navigation.navigate('RecipesTab', { screen: 'Recipes', pop: true })
        }
      />
    </StateMessage>
  );
}

export function GroceryList({ header }: { header: ReactNode }) {
  const query = useGrocery();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { rowCount, onScroll } = useIncrementalRowCount(
    query.data?.length ?? 0,
    MIN_ROW_HEIGHT + ROW_GAP,
  );

  return (
    <ScrollingBody ref={scrollRef} testID="grocery-list" onScroll={onScroll}>
      {header}
      <Loaded query={query}>
        {items =>
          items.length === 0 ? (
            <EmptyGrocery />
          ) : (
            <>
              <GroceryProgress items={items} />
              <SortableGroceryRows
                items={items}
                rowCount={rowCount}
                scrollRef={scrollRef}
              />
              {rowCount < items.length ? (
                <Skeleton height={MIN_ROW_HEIGHT} />
              ) : (
                <ListHint>
                  Swipe left to delete · drag the handle to reorder
                </ListHint>
              )}
            </>
          )
        }
      </Loaded>
    </ScrollingBody>
  );
}
