import { StyleSheet } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

/** A quiet way from a dark card to another screen. */
export function DarkLink({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  return (
    <Tappable onPress={onPress} style={[arrange.row, styles.link]}>
      <AppText
        variant="small"
        weight="semibold"
        colour="darkAccent"
        style={arrange.shrink}
      >
        {label}
      </AppText>
      <Icon name="chevron-forward" size={14} colour="darkAccent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    marginVertical: -space.sm,
  },
});
