import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { palette, type ColourRole } from '../constants/palette';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourRole;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, colour = 'brand' }: Props) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[colour]} />
  );
}
