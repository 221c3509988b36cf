import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radius, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { arrange } from '../constants/surfaces';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastOutlet } from './ToastOutlet';

interface Props {
  title: string;
  onClose(): void;
  /** Takes the full height, for a list that changes as the user types. */
  tall?: boolean;
  /** Brings its own side padding, and its own scrolling. */
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          accessible={false}
          onPress={onClose}
          style={[{ minHeight: top + space.xl }, !tall && arrange.fill]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            tall && arrange.fill,
            { paddingBottom: bottom },
          ]}
        >
          <View style={[arrange.row, styles.header]}>
            <AppText role="heading" variant="heading" style={arrange.fill}>
              {title}
            </AppText>
            <IconButton tile icon="close" label="Close" onPress={onClose} />
          </View>
          <View style={tall ? arrange.fill : arrange.shrink}>
            {children}
            {/* KeyboardAvoidingView already lifts the panel, so the outlet must not follow the keyboard. */}
            <ToastOutlet enabled={false} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: palette.page,
  },
  header: { paddingHorizontal: GUTTER, paddingVertical: space.md },
});
