import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { space } from '../../constants/layout';
import { arrange, surfaces } from '../../constants/surfaces';
import { shortName } from '../../helpers/foodName.helper';
import { formatGrams, formatProteinPer100g } from '../../helpers/format.helper';
import { scaleTo } from '../../helpers/nutrients.helper';
import { useLargeText } from '../../hooks/useLargeText';
import type { Food } from '../../types/food.type';
import { AppText } from '../AppText';
import { SideScroller } from '../SideScroller';
import { Tappable } from '../Tappable';
import { FoodEmoji } from './FoodPicture';

function MatchCard({
  food,
  onPress,
}: {
  food: Food;
  onPress(food: Food): void;
}) {
  const largeText = useLargeText();
  const serving = food.everyday?.serving;
  return (
    <Tappable
      testID={`food-match-${food.fdcId}`}
      onPress={() => onPress(food)}
      style={[surfaces.card, styles.card, largeText && styles.wide]}
    >
      <AppText variant="small" weight="semibold" style={styles.name}>
        {shortName(food)}
      </AppText>
      <View style={arrange.row}>
        <FoodEmoji picture={food.picture} />
        <AppText variant="heading" colour="brand">
          {formatProteinPer100g(food.proteinPer100g)} g
        </AppText>
      </View>
      {serving && (
        <AppText variant="caption" colour="secondary">
          {serving.label}:{' '}
          {formatGrams(scaleTo(food.proteinPer100g, serving.grams))}
        </AppText>
      )}
    </Tappable>
  );
}

/** The everyday foods that best fit a search, which the protein order may put far down. */
export const EverydayStrip = memo(function EverydayStrip({
  foods,
  onPick,
}: {
  foods: Food[];
  onPick(food: Food): void;
}) {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ x: 0, animated: false });
  }, [foods]);

  if (foods.length === 0) return null;
  return (
    <View style={styles.strip}>
      <AppText variant="caption" colour="secondary">
        <AppText variant="caption" weight="bold">
          Everyday matches
        </AppText>{' '}
        · protein per 100 g
      </AppText>
      <SideScroller ref={scroller}>
        {foods.map((food, slot) => (
          <MatchCard key={slot} food={food} onPress={onPick} />
        ))}
      </SideScroller>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingTop: space.xs },
  card: {
    minWidth: 132,
    maxWidth: 160,
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    boxShadow: 'none',
  },
  wide: { maxWidth: 270 },
  name: { flexGrow: 1 },
});
