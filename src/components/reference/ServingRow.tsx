import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { palette } from '../../constants/palette';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import type { EverydayFood } from '../../types/food.type';
import { AppText } from '../AppText';
import { FoodPicture } from '../foods/FoodPicture';
import { Icon } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  food: EverydayFood;
  isFavourite?: boolean;
  /** Two text fragments under the food's name. The line wraps between them, not inside one. */
  detailStart: string;
  detailEnd: ReactNode;
  badge?: string;
  trailing: ReactNode;
}

export function ServingRow({
  food,
  isFavourite,
  detailStart,
  detailEnd,
  badge,
  trailing,
  ...props
}: Props) {
  const largeText = useLargeText();
  return (
    <Tappable {...props} style={[!largeText && arrange.row, styles.row]}>
      {!largeText && <FoodPicture picture={food.picture} />}
      <View style={!largeText && arrange.fill}>
        <View style={arrange.row}>
          <AppText weight="semibold" style={arrange.shrink}>
            {food.plainName}
          </AppText>
          {isFavourite && <Icon name="star" size={14} colour="star" />}
        </View>
        <View style={styles.detail}>
          <AppText variant="small" colour="secondary" style={arrange.shrink}>
            {detailStart}
          </AppText>
          <AppText variant="small" colour="secondary" style={arrange.shrink}>
            {detailEnd}
          </AppText>
        </View>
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
  detail: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  badge: {
    alignSelf: 'flex-start',
    marginTop: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.soft,
  },
});
