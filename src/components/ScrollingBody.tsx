import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTER, space } from '../constants/layout';

/** Room under the focused field for its error. */
const ABOVE_KEYBOARD = 72;

/** A screen's content as a spaced column, which keeps the focused field above the keyboard. */
export function ScrollingBody(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: space.md, paddingHorizontal: GUTTER, paddingBottom: space.xl },
});
