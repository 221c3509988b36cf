import { StyleSheet, View } from 'react-native';
import { arrange, surfaces } from '../../constants/surfaces';
import { formatGroupRank } from '../../helpers/groupRank.helper';
import { describeServingProtein } from '../../helpers/serving.helper';
import { useGroupRank } from '../../hooks/useGroupRank';
import type { Food } from '../../types/food.type';
import { AppText } from '../AppText';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={arrange.apart}>
      <AppText variant="small" colour="secondary" style={arrange.shrink}>
        {label}
      </AppText>
      <AppText variant="small" weight="bold" style={arrange.shrink}>
        {value}
      </AppText>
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
          label="Usual serving"
          value={describeServingProtein(food, food.everyday.serving)}
        />
      )}
      <Fact
        label={`Protein rank in ${food.groupName}`}
        value={rank ? formatGroupRank(rank) : rankPlaceholder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
});
