import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../constants/layout';
import { arrange } from '../constants/surfaces';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLargeText } from '../hooks/useLargeText';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a screen that was opened from another. */
export function DetailHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}) {
  const navigation = useAppNavigation();
  // The header does not scroll, so a smaller style limits its height with large text.
  const titleVariant = useLargeText() ? 'body' : 'heading';
  return (
    <View style={[arrange.apart, styles.header]}>
      <View style={[arrange.row, arrange.shrink, styles.lead]}>
        <IconButton
          tile
          icon="chevron-back"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <AppText
          role="heading"
          variant={titleVariant}
          weight="bold"
          style={arrange.shrink}
        >
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    rowGap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
  lead: { gap: space.md },
});
