import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/layout';
import { palette } from '../constants/palette';
import { arrange } from '../constants/surfaces';
import { Icon } from './Icon';
import { LiveText } from './LiveText';

/** An amber banner that screen readers announce. */
export function Notice({ children }: { children: string }) {
  return (
    <View style={[arrange.row, styles.notice]}>
      <Icon name="information-circle-outline" colour="notice" />
      <LiveText variant="small" colour="notice" style={arrange.fill}>
        {children}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.noticeSoft,
  },
});
