import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { bandColours } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { BANDS } from '../../helpers/band.helper';
import type { Food } from '../../types/food.type';
import { AppText } from '../AppText';

/** A food's group and its band badge. */
export const FoodTags = memo(function FoodTags({
  groupName,
  band,
}: Pick<Food, 'groupName' | 'band'>) {
  const { text, fill } = bandColours[band];
  return (
    <View style={styles.tags}>
      <AppText variant="caption" colour="secondary" style={arrange.shrink}>
        {groupName}
      </AppText>
      <AppText
        variant="caption"
        weight="semibold"
        style={[styles.badge, { color: text, backgroundColor: fill }]}
      >
        {BANDS[band].badge}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  badge: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.control,
  },
});
