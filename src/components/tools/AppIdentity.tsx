import { StyleSheet, View } from 'react-native';
import app from '../../../app.json';
import { space } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { useAppParts } from '../../context/AppPartsContext';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { DarkSection } from '../summary/DarkSection';

function Version({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={arrange.apart}>
      <AppText variant="small" colour="darkSecondary">
        {label}
      </AppText>
      <AppText selectable variant="small" weight="bold" colour="darkText">
        {value}
      </AppText>
    </View>
  );
}

/** The app's name, and the versions to quote when something is wrong. */
export function AppIdentity() {
  const { catalogue } = useAppParts();
  const largeText = useLargeText();
  return (
    <View style={surfaces.dark}>
      <View style={[arrange.row, styles.lead]}>
        {!largeText && <IconDisc name="leaf" size={52} />}
        <View style={arrange.fill}>
          <AppText variant="title" colour="darkText">
            {app.expo.name}
          </AppText>
          <AppText variant="small" colour="darkSecondary">
            Foods ranked by protein, offline
          </AppText>
        </View>
      </View>
      <DarkSection>
        <Version label="App version" value={app.expo.version} />
        <Version label="Catalogue version" value={catalogue.version} />
      </DarkSection>
    </View>
  );
}

const styles = StyleSheet.create({ lead: { gap: space.md } });
