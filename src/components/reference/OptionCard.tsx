import { StyleSheet } from 'react-native';
import { space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange, surfaces } from '../../constants/surfaces';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

interface Props extends Pick<TappableProps, 'style' | 'onPress'> {
  icon: IconName;
  label: string;
  selected: boolean;
}

/** A radio button drawn as a card. */
export function OptionCard({ icon, label, selected, onPress, style }: Props) {
  const colour = selected ? 'brand' : 'text';
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[
        surfaces.card,
        arrange.row,
        styles.option,
        selected && styles.selected,
        style,
      ]}
    >
      <Icon name={icon} size={24} colour={colour} />
      <AppText weight="bold" colour={colour} style={arrange.fill}>
        {label}
      </AppText>
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        colour={selected ? 'brand' : 'faint'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 54,
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: 10,
    borderColor: palette.hairline,
  },
  selected: { backgroundColor: palette.soft, borderColor: palette.softEdge },
});
