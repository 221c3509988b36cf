import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { REFERENCE_GROUP_NAMES } from '../../helpers/reference.helper';
import { useLargeText } from '../../hooks/useLargeText';
import { useReferenceChoice } from '../../hooks/useReferenceChoice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OptionCard } from './OptionCard';
import { SwitchRow } from './SwitchRow';

const QUESTION = 'Who is it for?';

const SEX_OPTIONS = [
  { sex: 'man', label: 'Man' },
  { sex: 'woman', label: 'Woman' },
] as const;

export function ReferenceChoiceForm() {
  const choice = useReferenceChoice();
  const largeText = useLargeText();
  return (
    <View>
      <View style={[arrange.row, styles.header]}>
        <AppText weight="semibold" style={arrange.fill}>
          {QUESTION}
        </AppText>
        {choice.sex !== null && (
          <Button
            kind="link"
            label="Clear"
            aria-label="Clear choice"
            onPress={choice.clearChoice}
          />
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={QUESTION}
        style={[!largeText && arrange.row, styles.options]}
      >
        {SEX_OPTIONS.map(({ sex, label }) => (
          <OptionCard
            key={sex}
            icon={sex}
            label={label}
            selected={sex === choice.sex}
            onPress={() => choice.setSex(sex)}
            style={!largeText && arrange.fill}
          />
        ))}
      </View>
      {choice.sex === 'woman' && (
        <SwitchRow
          label={REFERENCE_GROUP_NAMES.pregnantOrBreastfeeding}
          value={choice.pregnantOrBreastfeeding}
          onChange={choice.setPregnantOrBreastfeeding}
          style={[surfaces.row, styles.toggle]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TARGET, paddingHorizontal: space.xs },
  options: { gap: space.sm },
  toggle: {
    marginTop: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
