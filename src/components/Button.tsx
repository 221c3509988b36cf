import { StyleSheet } from 'react-native';
import { radius, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** `pill` is for a header's action, and `link` for one that stands among text. */
  kind?: 'primary' | 'soft' | 'pill' | 'link';
}

const LABEL_COLOURS = {
  primary: 'onBrand',
  soft: 'brand',
  pill: 'text',
  link: 'brand',
} as const;

export function Button({
  label,
  icon,
  kind = 'primary',
  style,
  ...props
}: Props) {
  const large = kind === 'primary' || kind === 'soft';
  return (
    <Tappable
      {...props}
      style={[styles.button, large && styles.large, styles[kind], style]}
    >
      {icon && (
        <Icon
          name={icon}
          size={large ? 20 : 16}
          colour={kind === 'primary' ? 'onBrand' : 'brand'}
        />
      )}
      <AppText
        variant={large ? 'body' : 'small'}
        weight="bold"
        align="center"
        colour={LABEL_COLOURS[kind]}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
  },
  large: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
  },
  primary: { backgroundColor: palette.brand, borderColor: palette.brand },
  soft: { backgroundColor: palette.soft, borderColor: palette.softEdge },
  pill: {
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  link: { gap: space.xs },
  label: { flexShrink: 1 },
});
