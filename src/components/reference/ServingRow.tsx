import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import type { EverydayFood } from '../../types/food.type';
import { AppText } from '../AppText';
import { FoodPicture } from '../foods/FoodPicture';
import { Tappable, type TappableProps } from '../Tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  food: EverydayFood;
  /** Inline text under the food's name. */
  detail: ReactNode;
  badge?: string;
  trailing: ReactNode;
}

export function ServingRow({ food, detail, badge, trailing, ...props }: Props) {
  const largeText = useLargeText();
  return (
    <Tappable {...props} style={[!largeText && arrange.row, styles.row]}>
      {!largeText && <FoodPicture picture={food.picture} />}
      <View style={!largeText && arrange.fill}>
        <AppText weight="semibold">{food.plainName}</AppText>
        <AppText variant="small" colour="secondary">
          {detail}
        </AppText>
        {badge !== undefined && (
          <View style={styles.badge}>
            <AppText variant="caption" weight="bold" colour="brand">
              {badge}
            </AppText>
          </View>
        )}
      </View>
      {trailing}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: 10,
    rowGap: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  badge: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.soft,
  },
});
