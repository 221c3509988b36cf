import { useState, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { radius } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { MAX_LABEL_LENGTH } from '../../helpers/grocery/edits.helper';
import { readName } from '../../helpers/text.helper';
import { useAddToGrocery } from '../../hooks/useAddToGrocery';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

const DOUBLE_TAP_TIMEOUT_MS = 400;

interface Props {
  text: string;
  setText: Dispatch<SetStateAction<string>>;
}

/** Adds a custom grocery item. The keyboard stays open for the next one. */
export function AddItemField({ text, setText }: Props) {
  const addToGrocery = useAddToGrocery();
  const [error, setError] = useState<string>();

  async function submitLabel() {
    const parsed = readName(text, MAX_LABEL_LENGTH);
    setError(parsed.error);
    if (parsed.error !== undefined) return;
    setText('');
    const isStored = await addToGrocery(parsed.name);
    if (!isStored) setText(currentText => currentText || text);
  }

  // The second press of a double tap would report the cleared field as an error.
  const submitLabelOnce = useDebouncedCallback(
    submitLabel,
    DOUBLE_TAP_TIMEOUT_MS,
    { leading: true, trailing: false },
  );

  function handleChangeText(newText: string) {
    submitLabelOnce.cancel();
    setError(undefined);
    setText(newText);
  }

  return (
    <TextField
      pill
      label="Add an item"
      placeholder="Add an item"
      value={text}
      error={error}
      onChangeText={handleChangeText}
      onSubmitEditing={() => submitLabelOnce()}
      submitBehavior="submit"
      // The equivalent of `submitBehavior` in react-native-web.
      blurOnSubmit={false}
      enterKeyHint="done"
      autoComplete="off"
      trailing={
        <IconButton
          icon="add"
          label="Add item"
          colour="onBrand"
          onPress={() => submitLabelOnce()}
          style={styles.addButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  addButton: { borderRadius: radius.pill, backgroundColor: palette.brand },
});
