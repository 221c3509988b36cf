import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { radius, space, TARGET } from '../constants/layout';
import { palette } from '../constants/palette';
import { arrange } from '../constants/surfaces';
import { typefaces } from '../constants/typography';
import { LiveText } from './LiveText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  error?: string;
  /** Shows the error outline when the caller renders the message itself. */
  invalid?: boolean;
  /** Fully rounded, as for a search. */
  pill?: boolean;
  /** Inside the outline, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  outlineStyle?: StyleProp<ViewStyle>;
}

export function FieldError({ children }: { children: string }) {
  return (
    <LiveText role="alert" variant="small" colour="danger">
      {children}
    </LiveText>
  );
}

/** An outlined input, with its error beneath it. */
export function TextField({
  label,
  error,
  invalid = error !== undefined,
  pill,
  leading,
  trailing,
  outlineStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[
          arrange.row,
          styles.outline,
          pill && styles.pill,
          outlineStyle,
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.faint}
          keyboardAppearance="light"
          {...props}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.card,
  },
  pill: {
    minHeight: 50,
    paddingLeft: space.lg,
    paddingRight: 2,
    borderRadius: radius.pill,
    borderColor: palette.hairline,
  },
  focused: { borderColor: palette.brand },
  invalid: { borderColor: palette.danger },
  // The outline around the whole field shows the focus, in place of the browser's own.
  input: {
    flex: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    padding: 0,
    fontFamily: typefaces.regular,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
