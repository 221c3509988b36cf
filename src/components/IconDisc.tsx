import { StyleSheet, View } from 'react-native';
import { radius } from '../constants/layout';
import { palette } from '../constants/palette';
import { Icon, type IconName } from './Icon';

export function IconDisc({ name, size }: { name: IconName; size: number }) {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.soft,
  },
});
