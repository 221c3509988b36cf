import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, radius, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { arrange } from '../constants/surfaces';
import { useLargeText } from '../hooks/useLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  eyebrow: string;
  title: string;
  action?: ReactNode;
}

/** The header of a tab's first screen. With large text it omits `icon` and `eyebrow`, to leave room for content. */
export function TabHeader({ icon, eyebrow, title, action }: Props) {
  const isLargeText = useLargeText();
  return (
    <View style={[arrange.apart, styles.header]}>
      <View style={[arrange.row, styles.lead]}>
        {!isLargeText && (
          <View style={styles.ring}>
            <Icon name={icon} size={22} />
          </View>
        )}
        <View style={arrange.fill}>
          {!isLargeText && (
            <AppText variant="caption" colour="secondary">
              {eyebrow}
            </AppText>
          )}
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    columnGap: space.sm,
    rowGap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
  lead: { flexGrow: 1, flexBasis: 150, gap: 10 },
  ring: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.bar,
    backgroundColor: palette.card,
  },
});
