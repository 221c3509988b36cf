import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { palette, segmentColours } from '../../constants/palette';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalculatorShare } from '../../types/reference.type';
import { AppText } from '../AppText';
import { DarkLink } from '../summary/DarkLink';
import { LegendRow } from './LegendRow';
import { SegmentedBar } from './SegmentedBar';

interface Props {
  share: CalculatorShare;
  referenceG: number;
}

/** The calculator's protein by food, and its difference from `referenceG`. */
export function ShareBreakdown({ share, referenceG }: Props) {
  const navigation = useAppNavigation();
  const { segments, toGoG, overG, exclusionNotice } = share;
  return (
    <>
      <SegmentedBar segments={segments} referenceG={referenceG} />
      <View style={styles.legend}>
        {segments.map(({ key, ...segment }, index) => (
          <LegendRow
            key={key}
            swatchColour={segmentColours[index]}
            {...segment}
          />
        ))}
        {overG > 0 ? (
          <LegendRow
            bold

            label="Over the reference"
            proteinG={overG}
          />
        ) : (
          <LegendRow
            bold
            swatchColour={palette.darkTrack}
            label="To go"
            proteinG={toGoG}
          />
        )}
      </View>
      {exclusionNotice !== null && (
        <AppText variant="caption" colour="darkSecondary">
          {exclusionNotice}
        </AppText>
      )}
      <DarkLink
        label="Open the calculator"
        onPress={() =>
          navigation.navigate('Calculator', undefined, { pop: true })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.xs, paddingTop: space.xs },
});
