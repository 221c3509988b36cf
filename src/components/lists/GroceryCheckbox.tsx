import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { FOOD_GONE } from '../../constants/wording';
import { useGroceryActions } from '../../hooks/useGrocery';
import type { GroceryItem } from '../../types/lists.type';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

const ICON_SIZE = 26;

/** From the row's left edge to its label. */
export const LABEL_INSET = space.md + ICON_SIZE + space.sm;

interface Props {
  item: GroceryItem;
  isFirst: boolean;
  isLast: boolean;
  onPress?(): void;
}

/** An item's checkbox and label. Its accessibility actions are the alternatives to swiping and dragging. */
export function GroceryCheckbox({ item, isFirst, isLast, onPress }: Props) {
  const { id, label, checked, isFoodMissing } = item;
  const { moveItem, removeItem } = useGroceryActions();

  async function moveAndAnnounce(offset: number, announcement: string) {
    const { ok } = await moveItem(id, offset);
    if (ok) AccessibilityInfo.announceForAccessibility(announcement);
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent) {
    const { actionName } = event.nativeEvent;
    if (actionName === 'moveUp') moveAndAnnounce(-1, `${label} moved up`);
    if (actionName === 'moveDown') moveAndAnnounce(1, `${label} moved down`);
    if (actionName === 'remove') removeItem(id);
  }

  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={isFoodMissing ? `${label}. ${FOOD_GONE}` : label}
      accessibilityActions={[
        ...(isFirst ? [] : [{ name: 'moveUp', label: 'Move up' }]),
        ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
        { name: 'remove', label: 'Remove' },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      style={[arrange.row, styles.checkbox]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={ICON_SIZE}
        colour={checked ? 'brand' : 'faint'}
      />
      <View style={arrange.shrink}>
        <AppText
          weight="semibold"
          colour={checked ? 'faint' : 'text'}
          style={checked && styles.checkedLabel}
        >
          {label}
        </AppText>
        {isFoodMissing && (
          <AppText variant="caption" colour="notice">
            {FOOD_GONE}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  checkedLabel: { textDecorationLine: 'line-through' },
});
