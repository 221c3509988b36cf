import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { formatGroupRank } from '../../helpers/groupRank.helper';
import { describeServingProtein } from '../../helpers/serving.helper';
import { useGroupRank } from '../../hooks/useGroupRank';
import { useLargeText } from '../../hooks/useLargeText';
import type { Food } from '../../types/food.type';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
}

function Fact({ icon, label, value }: FactProps) {
  const isLargeText = useLargeText();
  return (
    <View style={[arrange.row, styles.fact]}>
      {!isLargeText && <IconDisc name={icon} size={34} />}
      <View accessible style={arrange.fill}>
        <AppText variant="caption" colour="secondary">
          {label}
        </AppText>
        <AppText variant="small" weight="bold">
          {value}
        </AppText>
      </View>
    </View>
  );
}

/** The usual serving and the rank in the group, both from the bundled catalogue. */
export function FoodFacts({ food }: { food: Food }) {
  const { data: rank, isError } = useGroupRank(food);
  const rankPlaceholder = isError ? 'Not available' : '…';
  return (
    <View style={[surfaces.row, styles.facts]}>
      {food.everyday && (
        <Fact
          icon="restaurant-outline"
          label="Usual serving"
          value={describeServingProtein(food, food.everyday.serving)}
        />
      )}
      <Fact
        icon="podium-outline"
        label={`Protein rank in ${food.groupName}`}
        value={rank ? formatGroupRank(rank) : rankPlaceholder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm, paddingHorizontal: 14, paddingVertical: 10 },
  fact: { gap: space.md },
});
