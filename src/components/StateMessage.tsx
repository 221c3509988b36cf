import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { space } from '../constants/layout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** What a screen shows in place of content: when it is empty, or has failed. */
export function StateMessage({ icon, title, detail, children }: Props) {
  // Without the icon, the first button fits above the keyboard.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <View style={styles.message}>
      {!isKeyboardVisible && <IconDisc name={icon} size={80} />}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText colour="secondary" align="center">
          {detail}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  actions: { alignSelf: 'stretch', gap: space.md, paddingTop: space.xs },
});
