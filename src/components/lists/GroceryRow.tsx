import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import Sortable, { useItemContext } from 'react-native-sortables';
import { space, TARGET } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { isLongerThan } from '../../helpers/text.helper';
import { useGroceryActions } from '../../hooks/useGrocery';
import { useLargeText } from '../../hooks/useLargeText';
import type { GroceryItem } from '../../types/lists.type';
import { Icon } from '../Icon';
import { GroceryCheckbox, LABEL_INSET } from './GroceryCheckbox';
import { QuantityButton, QuantityInput } from './QuantityField';
import { SwipeToRemove } from './SwipeToRemove';

export const MIN_ROW_HEIGHT = 60;

// Beyond either length, the quantity is stacked below the label.
const MAX_INLINE_LABEL_LENGTH = 45;
const MAX_INLINE_QUANTITY_LENGTH = 8;

interface Props {
  item: GroceryItem;
  isFirst: boolean;
  isLast: boolean;
}

export const GroceryRow = memo(function GroceryRow({
  item,
  isFirst,
  isLast,
}: Props) {
  const { toggleItem, removeItem } = useGroceryActions();
  // A left swipe often starts on the drag handle.
  const { gesture: dragGesture } = useItemContext();
  const [isEditing, setIsEditing] = useState(false);
  const isStacked =
    useLargeText() ||
    isLongerThan(item.label, MAX_INLINE_LABEL_LENGTH) ||
    isLongerThan(item.quantityText, MAX_INLINE_QUANTITY_LENGTH);

  return (
    <SwipeToRemove
      label="Delete"
      enabled={!isEditing}
      simultaneousGesture={dragGesture as GestureType}
      onRemove={() => removeItem(item.id)}
    >
      {isSwiping => (
        <View
          testID={`grocery-row-${item.id}`}
          style={[surfaces.row, styles.row]}
        >
          <View style={[arrange.fill, !isStacked && styles.inlineContent]}>
            <GroceryCheckbox
              item={item}
              isFirst={isFirst}
              isLast={isLast}
              onPress={isSwiping ? undefined : () => toggleItem(item.id)}
            />
            <View
              style={isStacked ? styles.stackedQuantity : styles.inlineQuantity}
            >
              {isEditing ? (
                <QuantityInput
                  item={item}
                  onClose={() => setIsEditing(false)}
                />
              ) : (
                <QuantityButton
                  item={item}
                  onPress={isSwiping ? undefined : () => setIsEditing(true)}
                />
              )}
            </View>
          </View>
          <Sortable.Handle>
            <View testID="drag-handle" style={styles.handle}>
              <Icon name="reorder-three" size={24} colour="faint" />
            </View>
          </Sortable.Handle>
        </View>
      )}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: MIN_ROW_HEIGHT },
  inlineContent: { flexDirection: 'row' },
  inlineQuantity: { width: 84, justifyContent: 'center' },
  stackedQuantity: { paddingLeft: LABEL_INSET, paddingBottom: space.sm },
  handle: {
    flexGrow: 1,
    width: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
