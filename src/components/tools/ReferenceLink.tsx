import { View } from 'react-native';
import { arrange, surfaces } from '../../constants/surfaces';
import { useDailyReference } from '../../hooks/useSettings';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Readout } from '../summary/Readout';
import { Tappable } from '../Tappable';

const TITLE = 'Daily protein reference';

/** The dark card that leads Tools. */
export function ReferenceLink({ onPress }: { onPress(): void }) {
  const referenceG = useDailyReference();
  return (
    <Tappable aria-label={TITLE} onPress={onPress} style={surfaces.dark}>
      <View style={arrange.row}>
        <AppText variant="heading" colour="darkText" style={arrange.fill}>
          {TITLE}
        </AppText>
        <Icon name="chevron-forward" size={18} colour="darkText" />
      </View>
      {referenceG === null ? (
        <AppText colour="darkSecondary">
          How much do you need, and what does that mean in food?
        </AppText>
      ) : (
        <Readout label="Each day" figure={`${referenceG} g`} />
      )}
    </Tappable>
  );
}
