import { StyleSheet, View } from 'react-native';
import { arrange } from '../../constants/surfaces';
import { formatGrams } from '../../helpers/format.helper';
import { AppText } from '../AppText';

interface Props {
  colour: string;
  label: string;
  proteinG: number;
  bold?: boolean;
}

export function LegendRow({ colour, label, proteinG, bold }: Props) {
  return (
    <View accessible testID="legend-row" style={arrange.row}>
      <View style={[styles.swatch, { backgroundColor: colour }]} />
      <AppText
        variant="small"
        weight={bold ? 'bold' : 'regular'}
        colour="darkText"
        style={arrange.fill}
      >
        {label}
      </AppText>
      <AppText variant="small" weight="bold" colour="darkText" tabular>
        {formatGrams(proteinG)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
