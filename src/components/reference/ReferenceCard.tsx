import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { surfaces } from '../../constants/surfaces';
import { REFERENCE_GRAMS } from '../../helpers/reference.helper';
import { useCalculatorShare } from '../../hooks/useCalculatorShare';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import type { ReferenceGroup } from '../../types/reference.type';
import { DarkSection } from '../summary/DarkSection';
import { ReferenceByWeight } from './ReferenceByWeight';
import { ReferenceReadout } from './ReferenceReadout';
import { ShareBreakdown } from './ShareBreakdown';
import { SwitchRow } from './SwitchRow';

/** The reference of `group`, and the share of it that the calculator's total covers. */
export function ReferenceCard({ group }: { group: ReferenceGroup }) {
  const { showCalculatorShare } = useSettings();
  const changeSettings = useChangeSettings();
  const referenceG = REFERENCE_GRAMS[group];
  const share = useCalculatorShare(referenceG);
  return (
    <View testID="reference-card" style={surfaces.dark}>
      <ReferenceReadout
        label="Your daily reference"
        referenceG={referenceG}
        share={share}
      />
      <ReferenceByWeight group={group} />
      <DarkSection style={styles.share}>
        <SwitchRow
          onDark
          label="Show calculator’s share"
          value={showCalculatorShare}
          onChange={value => changeSettings({ showCalculatorShare: value })}
        />
        {share && <ShareBreakdown share={share} referenceG={referenceG} />}
      </DarkSection>
    </View>
  );
}

const styles = StyleSheet.create({
  share: { paddingTop: space.xs, marginBottom: -space.xs },
});
