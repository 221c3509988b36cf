import { StyleSheet } from 'react-native';
import { space } from '../../constants/layout';
import { AppText } from '../AppText';

/** Lets the last row scroll above a toast. */
const TOAST_CLEARANCE = 48;

/** A list's footer, which explains its gestures. */
export function ListHint({ children }: { children: string }) {
  return (
    <AppText
      variant="caption"
      colour="secondary"
      align="center"
      style={styles.hint}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: space.xs, paddingBottom: TOAST_CLEARANCE },
});
