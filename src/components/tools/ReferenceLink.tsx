import { View } from 'react-native';
import { arrange, surfaces } from '../../constants/surfaces';
import {
  getReferenceGroup,
  REFERENCE_GRAMS,
  REFERENCE_GROUP_NAMES,
} from '../../helpers/reference.helper';
import { useCalculatorShare } from '../../hooks/useCalculatorShare';
import { useSettings } from '../../hooks/useSettings';
import type { ReferenceGroup } from '../../types/reference.type';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ReferenceReadout } from '../reference/ReferenceReadout';
import { SegmentedBar } from '../reference/SegmentedBar';
import { Tappable } from '../Tappable';

const TITLE = 'Daily protein reference';
const PROMPT = 'How much do you need, and what does that mean in food?';

function ReferencePreview({ group }: { group: ReferenceGroup }) {
  const referenceG = REFERENCE_GRAMS[group];
  const share = useCalculatorShare(referenceG);
  return (
    <>
      <ReferenceReadout
        label={REFERENCE_GROUP_NAMES[group]}
        referenceG={referenceG}
        share={share}
      />
      {share && (
        <SegmentedBar segments={share.segments} referenceG={referenceG} />
      )}
    </>
  );
}

/** The dark card at the top of Tools. */
export function ReferenceLink({ onPress }: { onPress(): void }) {
  const group = getReferenceGroup(useSettings());
  return (
    <Tappable
      aria-label={TITLE}
      accessibilityHint={group ? `${REFERENCE_GRAMS[group]} g a day` : PROMPT}
      onPress={onPress}
      style={surfaces.dark}
    >
      <View style={arrange.row}>
        <AppText variant="heading" colour="darkText" style={arrange.fill}>
          {TITLE}
        </AppText>
        <Icon name="chevron-forward" size={18} colour="darkText" />
      </View>
      {group ? (
        <ReferencePreview group={group} />
      ) : (
        <>
          <AppText colour="darkSecondary">{PROMPT}</AppText>
          <AppText variant="small" weight="semibold" colour="darkAccent">
            Set your daily reference
          </AppText>
        </>
      )}
    </Tappable>
  );
}
