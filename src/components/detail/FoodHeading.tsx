import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { useLargeText } from '../../hooks/useLargeText';
import type { Food } from '../../types/food.type';
import { AppText } from '../AppText';
import { FoodPicture } from '../foods/FoodPicture';
import { FoodTags } from '../foods/FoodTags';

export function FoodHeading({ food }: { food: Food }) {
  const isLargeText = useLargeText();
  return (
    <View style={[arrange.row, styles.heading]}>
      {!isLargeText && <FoodPicture picture={food.picture} size={72} />}
      <View style={[arrange.fill, styles.text]}>
        <AppText role="heading" variant="heading">
          {food.name}
        </AppText>
        <FoodTags groupName={food.groupName} band={food.band} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.md },
  text: { gap: space.xs },
});
