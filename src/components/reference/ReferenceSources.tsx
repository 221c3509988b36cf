import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import {
  GRAMS_PER_KG,
  REFERENCE_GRAMS,
  REFERENCE_GROUP_NAMES,
} from '../../helpers/reference.helper';
import type { ReferenceGroup } from '../../types/reference.type';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Note } from '../tools/Note';

const DERIVATIONS: { group: ReferenceGroup; derivation: string }[] = [
  { group: 'man', derivation: `${GRAMS_PER_KG} g per kg, at 70 kg` },
  { group: 'woman', derivation: `${GRAMS_PER_KG} g per kg, at 57 kg` },
  {
    group: 'pregnantOrBreastfeeding',
    derivation: `${REFERENCE_GRAMS.woman} g, plus 25 g`,
  },
];

/** The three references and their sources, with `selectedGroup` highlighted. */
export const ReferenceSources = memo(function ReferenceSources({
  selectedGroup,
}: {
  selectedGroup: ReferenceGroup | null;
}) {
  return (
    <Card testID="reference-sources" title="Where the figure comes from">
      <View>
        {DERIVATIONS.map(({ group, derivation }) => (
          <View
            key={group}
            accessible
            style={[
              arrange.apart,
              styles.amount,
              group === selectedGroup && styles.selected,
            ]}
          >
            <View style={arrange.shrink}>
              <AppText variant="small" weight="bold">
                {REFERENCE_GROUP_NAMES[group]}
              </AppText>
              <AppText variant="caption" colour="secondary">
                {derivation}
              </AppText>
            </View>
            <AppText variant="heading" colour="brand" tabular>
              {REFERENCE_GRAMS[group]} g
            </AppText>
          </View>
        ))}
      </View>
      <Note icon="people-outline" title="Whom it covers">
        Each amount is set to cover 97–98% of healthy adults, from age 19. It is
        neither a limit nor a training target, and children’s figures differ.
      </Note>
      <Note icon="trending-up" title="Who may need more">
        Healthy people over 65 are often advised 1.0 to 1.2 g per kg of body
        weight, and people in regular training 1.4 to 2.0 g per kg.
      </Note>
      <Note icon="trending-down" title="Who may need less">
        People with kidney disease, under a clinician’s care.
      </Note>
      {selectedGroup === 'pregnantOrBreastfeeding' && (
        <Note icon="heart-outline" title="In pregnancy">
          The extra need comes mainly later in pregnancy. The World Health
          Organization advises against high-protein supplements. The foods
          offered above leave out liver, high-mercury fish, mould-ripened soft
          cheese, and cured or deli meat.
        </Note>
      )}
      <AppText variant="caption" colour="secondary" style={styles.citation}>
        Source: Recommended Dietary Allowances, from the Dietary Reference
        Intakes of the US Institute of Medicine (now the National Academies).
        Over 65: the PROT-AGE study group. Training: the International Society
        of Sports Nutrition.
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  amount: {
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.soft },
  citation: {
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
