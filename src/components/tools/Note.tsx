import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';

interface Props {
  icon: IconName;
  title: string;
  children: string;
}

/** A short titled paragraph within a card. */
export function Note({ icon, title, children }: Props) {
  const largeText = useLargeText();
  return (
    <View style={styles.note}>
      {!largeText && <IconDisc name={icon} size={36} />}
      <View accessible style={arrange.fill}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="small" colour="secondary">
          {children}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.md, paddingTop: space.xs },
});
