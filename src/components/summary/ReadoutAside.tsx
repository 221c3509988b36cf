import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';

/** A secondary figure beside a `Readout`, or below it when the text is large. */
export function ReadoutAside({
  figure,
  caption,
}: {
  figure: string;
  caption: string;
}) {
  const largeText = useLargeText();
  const align = largeText ? undefined : 'right';
  return (
    <View
      accessible
      testID="readout-aside"
      style={largeText ? styles.stacked : styles.inline}
    >
      <AppText variant="heading" colour="darkText" align={align}>
        {figure}
      </AppText>
      {caption !== '' && (
        <AppText variant="caption" colour="darkSecondary" align={align}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexGrow: 1, flexShrink: 1 },
  stacked: { width: '100%' },
});
