import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../AppText';
import { Card } from '../Card';

/** Replaces the space in "74 °C" with a non-breaking space. */
const preventUnitWrap = (step: string) => step.replace(/ °/g, '\u00a0°');

export function StepsCard({ steps }: { steps: string[] }) {
  const largeText = useLargeText();
  return (
    <Card title="Steps">
      {steps.map((step, index) => (
        <View
          key={step}
          accessible
          testID="recipe-step"
          style={[!largeText && arrange.row, styles.step]}
        >
          <View style={styles.badge}>
            <AppText
              variant="small"
              weight="bold"
              colour="brand"
              align="center"
            >
              {index + 1}
            </AppText>
          </View>
          <AppText style={[!largeText && arrange.fill, styles.text]}>
            {preventUnitWrap(step)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', gap: 10, paddingVertical: space.xs },
  badge: {
    minWidth: 28,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
    borderRadius: radius.pill,
    backgroundColor: palette.soft,
  },
  text: { paddingTop: 2, lineHeight: 23 },
});
