import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import {
  formatEnergy,
  formatFibre,
  formatGrams,
} from '../../helpers/format.helper';
import type { Nutrients } from '../../types/food.type';
import { AppText } from '../AppText';
import { DarkSection } from './DarkSection';

function Tile({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.tile}>
      <AppText variant="caption" colour="darkSecondary">
        {label}
      </AppText>
      <AppText variant="small" weight="bold" colour="darkText">
        {value}
      </AppText>
    </View>
  );
}

/** The core nutrients beside protein, for a dark card. They wrap in pairs, so none stands alone. */
export function NutrientTiles({ nutrients }: { nutrients: Nutrients }) {
  return (
    <DarkSection style={styles.tiles}>
      <View style={styles.tiles}>
        <Tile label="Energy" value={formatEnergy(nutrients.energyKcal)} />
        <Tile label="Fat" value={formatGrams(nutrients.fatG)} />
      </View>
      <View style={styles.tiles}>
        <Tile label="Carbs" value={formatGrams(nutrients.carbG)} />
        <Tile label="Fibre" value={formatFibre(nutrients)} />
      </View>
    </DarkSection>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    maxWidth: '100%',
    gap: 6,
  },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.darkTrack,
    backgroundColor: palette.darkTile,
  },
});
