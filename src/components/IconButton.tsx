import { StyleSheet } from 'react-native';
import { radius } from '../constants/layout';
import { palette, type ColourRole } from '../constants/palette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  colour?: ColourRole;
  /** On a white tile, as in a header. */
  tile?: boolean;
}

export function IconButton({
  icon,
  label,
  colour,
  tile,
  style,
  ...props
}: Props) {
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.button, tile && styles.tile, style]}
    >
      <Icon name={icon} size={22} colour={colour} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
});
