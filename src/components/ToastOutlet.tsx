import { use, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardStickyView,
  type KeyboardStickyViewProps,
} from 'react-native-keyboard-controller';
import { GUTTER, space } from '../constants/layout';
import { ToastOutletContext } from '../context/ToastContext';

/** Renders the toast if this is the most recently mounted outlet, so that a sheet never covers it. */
export function ToastOutlet(
  keyboardProps: Pick<KeyboardStickyViewProps, 'enabled' | 'offset'>,
) {
  const id = useId();
  const outlets = use(ToastOutletContext);
  if (!outlets)
    throw new Error('ToastOutlet must be rendered inside ToastProvider.');
  const { bar, activeOutletId, setOutletIds } = outlets;

  useEffect(() => {
    setOutletIds(ids => [...ids, id]);
    return () => setOutletIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setOutletIds]);

  if (!bar || activeOutletId !== id) return null;
  return (
    <KeyboardStickyView {...keyboardProps} style={styles.outlet}>
      {bar}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: space.md,
  },
});
