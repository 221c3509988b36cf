import { StyleSheet, View } from 'react-native';

import Animated, { FadeIn } from 'react-native-reanimated';
import { motionMs, radius, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { arrange } from '../constants/surfaces';
import type { Toast } from '../context/ToastContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Tappable } from './Tappable';

export function ToastBar({
  toast: { message, action, failure },
  onAction,
  onDismiss,
}: {
  toast: Toast;
  onAction(): void;
  onDismiss(): void;
}) {
  return (
    <Animated.View
      testID="toast"
      entering={FadeIn.duration(motionMs.popUp)}
      style={[styles.bar, failure && styles.failure]}
    >
      <LiveText variant="small" colour="darkText" style={styles.message}>
        {message}
      </LiveText>
      <View style={[arrange.row, styles.actions]}>
        {action && (
          <Tappable style={styles.action} onPress={onAction}>
            <AppText weight="bold" colour="darkAccent">
              {action.label}
            </AppText>
          </Tappable>
        )}
        <IconButton
          icon="close"
          label="Dismiss"
          colour="darkSecondary"
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.lg,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: palette.darkTrack,
    backgroundColor: palette.dark,
  },
  failure: { backgroundColor: palette.danger, borderColor: palette.danger },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingRight: space.sm,
    paddingVertical: space.md,
  },
  actions: { gap: 0 },
  action: { justifyContent: 'center', paddingLeft: space.sm },
});
