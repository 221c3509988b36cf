import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { typeScale } from '../../constants/typography';
import { limitQuantityEdit } from '../../helpers/grocery/quantity.helper';
import { useGroceryActions } from '../../hooks/useGrocery';
import type { GroceryItem, QuantityDraft } from '../../types/lists.type';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { TextField } from '../TextField';

/** Shows the quantity while it is not being edited. Unlike an input, it wraps and does not capture swipes. */
export function QuantityButton({
  item,
  onPress,
}: {
  item: GroceryItem;
  onPress?(): void;
}) {
  const quantity = item.quantityText.trim();
  return (
    <Tappable
      aria-label={`Quantity for ${item.label}: ${quantity || 'none'}`}
      accessibilityHint="Edits the quantity"
      onPress={onPress}
      style={[styles.outline, styles.button]}
    >
      <AppText variant="small" colour={quantity ? 'text' : 'faint'}>
        {quantity || 'Quantity'}
      </AppText>
    </Tappable>
  );
}

/** Writes on every keystroke, because neither a tab switch nor closing the app is certain to emit `blur`. */
export function QuantityInput({
  item,
  onClose,
}: {
  item: GroceryItem;
  onClose(): void;
}) {
  const { setQuantity } = useGroceryActions();
  const [draft, setDraft] = useState<QuantityDraft>({
    text: item.quantityText,
  });

  // Android's back button hides the keyboard without emitting `blur`.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', onClose);
    return () => subscription.remove();
  }, [onClose]);

  async function handleChangeText(text: string) {
    const newDraft = limitQuantityEdit(draft.text, text);
    setDraft(newDraft);
    const { ok } = await setQuantity(item.id, newDraft.text);
    if (!ok) onClose();
  }

  return (
    <TextField
      autoFocus
      label={`Quantity for ${item.label}`}
      placeholder="Quantity"
      value={draft.text}
      error={draft.error}
      onChangeText={handleChangeText}
      onBlur={onClose}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="done"
      outlineStyle={styles.outline}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  outline: { paddingHorizontal: space.sm },
  button: {
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.field,
  },
  input: { fontSize: typeScale.small.fontSize },
});
