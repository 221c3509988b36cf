import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../constants/layout';
import { surfaces } from '../constants/surfaces';
import { AppText } from './AppText';

export function Card({
  title,
  style,
  children,
  ...props
}: ViewProps & { title?: string }) {
  return (
    <View {...props} style={[surfaces.card, styles.card, style]}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: 14 } });
