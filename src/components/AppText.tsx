import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, type ColourRole } from '../constants/palette';
import { typefaces, typeScale } from '../constants/typography';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof typefaces;
  colour?: ColourRole;
  align?: 'center' | 'right';
  /** Figures of equal width, for columns. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  colour = 'text',
  align,
  tabular,
  style,
  ...props
}: AppTextProps) {
  return (
    <Text
      {...props}
      style={[
        typeScale[variant],
        weight && styles[weight],
        align && styles[align],
        tabular && styles.tabular,
        colourStyles[colour],
        style,
      ]}
    />
  );
}

const colourStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(palette).map(([role, color]) => [role, { color }]),
  ),
);

const styles = StyleSheet.create({
  regular: { fontFamily: typefaces.regular },
  semibold: { fontFamily: typefaces.semibold },
  bold: { fontFamily: typefaces.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
