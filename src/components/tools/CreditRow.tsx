import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { paragraphsOf } from '../../helpers/paragraphs.helper';
import type { Credit } from '../../types/credit.type';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';

/** Names a work and its makers, and opens its licence. */
export function CreditRow({ work, detail, licenceName, licenceText }: Credit) {
  const [isLicenceOpen, setLicenceOpen] = useState(false);
  return (
    <>
      <Tappable
        onPress={() => setLicenceOpen(true)}
        style={[arrange.row, styles.row]}
      >
        <View style={arrange.fill}>
          <AppText weight="semibold">{work}</AppText>
          <AppText variant="small" colour="secondary">
            {detail}
          </AppText>
          <AppText variant="small" weight="semibold" colour="brand">
            {licenceName}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} colour="faint" />
      </Tappable>
      {isLicenceOpen && (
        <Sheet
          tall
          title={`${work} licence`}
          onClose={() => setLicenceOpen(false)}
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.licence}>
            {paragraphsOf(licenceText).map((paragraph, index) => (
              <AppText key={index} selectable variant="small">
                {paragraph}
              </AppText>
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  licence: {
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingBottom: space.xl,
  },
});
