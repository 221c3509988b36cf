import { StyleSheet } from 'react-native';
import { typefaces } from '../constants/typography';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

/** Exceeds the parser's limit, so a truncated paste is reported as too long. */
const MAX_INPUT_LENGTH = 100;

/**
 * A text field with the decimal keypad and a `unit` suffix. It omits
 * `selectTextOnFocus`: Android reselects on the next layout pass, so a
 * keystroke could overwrite the digits typed before it.
 */
export function NumberField({
  unit,
  ...props
}: TextFieldProps & { unit: string }) {
  return (
    <TextField
      inputMode="decimal"
      // The iOS decimal keypad has no return key; this adds a Done toolbar.
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_INPUT_LENGTH}
      trailing={
        <AppText variant="small" colour="secondary">
          {unit}
        </AppText>
      }
      style={styles.input}
      outlineStyle={styles.outline}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: typefaces.bold },
  outline: { gap: 0 },
});
