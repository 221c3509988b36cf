import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange, surfaces } from '../../constants/surfaces';
import { BANDS } from '../../helpers/band.helper';
import { shortName } from '../../helpers/foodName.helper';
import { formatProteinPer100g } from '../../helpers/format.helper';
import { describeServingProtein } from '../../helpers/serving.helper';
import { useLargeText } from '../../hooks/useLargeText';
import type { Food } from '../../types/food.type';
import { AppText } from '../AppText';
import { Tappable, type TappableProps } from '../Tappable';
import { FoodPicture } from './FoodPicture';
import { FoodTags } from './FoodTags';

interface Props extends Omit<TappableProps, 'onPress' | 'children' | 'style'> {
  food: Food;
  /** Under its plain name, where it has one. */
  plain?: boolean;
  onPress(food: Food): void;
}

export const FoodRow = memo(function FoodRow({
  food,
  plain,
  onPress,
  ...props
}: Props) {
  const largeText = useLargeText();
  const name = plain ? shortName(food) : food.name;
  const protein = formatProteinPer100g(food.proteinPer100g);
  const serving =
    food.everyday && describeServingProtein(food, food.everyday.serving);
  const spoken = [
    name,
    `${protein} g protein per 100 g`,
    BANDS[food.band].badge,
    food.groupName,
    serving,
  ];
  return (
    <Tappable
      testID={`food-row-${food.fdcId}`}
      aria-label={spoken.filter(Boolean).join('. ')}
      {...props}
      onPress={() => onPress(food)}
      style={[surfaces.row, !largeText && arrange.row, styles.row]}
    >
      {!largeText && <FoodPicture picture={food.picture} />}
      <View style={[!largeText && arrange.fill, styles.words]}>
        <AppText weight="semibold">{name}</AppText>
        <FoodTags groupName={food.groupName} band={food.band} />
        {serving !== null && (
          <AppText variant="caption" weight="semibold" colour="brand">
            {serving}
          </AppText>
        )}
      </View>
      <View style={styles.protein}>
        <AppText
          variant="heading"
          colour="brand"
          align={largeText ? undefined : 'right'}
          tabular
        >
          {protein}
          <AppText variant="small" weight="bold" colour="brand">
            {' g'}
          </AppText>
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${food.proteinPer100g}%` }]} />
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: space.md, paddingVertical: 10 },
  words: { gap: 3 },
  protein: { minWidth: 54, gap: space.xs },
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.hairline,
  },
  bar: { height: '100%', backgroundColor: palette.bar },
});
