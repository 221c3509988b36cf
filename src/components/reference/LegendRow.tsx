import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { formatGrams, formatWeight } from '../../helpers/format.helper';
import { useLargeText } from '../../hooks/useLargeText';
import type { ProteinSegment } from '../../types/reference.type';
import { AppText } from '../AppText';

interface Props extends Omit<ProteinSegment, 'key'> {
  swatchColour?: string;
  bold?: boolean;
}

export function LegendRow({
  swatchColour,
  label,
  grams,
  proteinG,
  bold,
}: Props) {
  const largeText = useLargeText();
  return (
    <View accessible testID="legend-row" style={arrange.row}>
      <View style={[styles.swatch, { backgroundColor: swatchColour }]} />
      <View style={[arrange.fill, !largeText && arrange.row]}>
        <View style={[styles.description, !largeText && arrange.fill]}>
          <AppText
            variant="small"
            weight={bold ? 'bold' : 'regular'}
            colour="darkText"
            style={arrange.shrink}
          >
            {label}
          </AppText>
          {grams !== undefined && (
            <AppText variant="small" colour="darkSecondary">
              ({formatWeight(grams)})
            </AppText>
          )}
        </View>
        <AppText variant="small" weight="bold" colour="darkText" tabular>
          {formatGrams(proteinG)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  description: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
