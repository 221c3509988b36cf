import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { DetailHeader } from '../components/DetailHeader';
import { Disclaimer } from '../components/Disclaimer';
import { FoodPicture } from '../components/foods/FoodPicture';
import { FoodTags } from '../components/foods/FoodTags';
import { Loaded } from '../components/Loaded';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { StateMessage } from '../components/StateMessage';
import { NutrientTiles } from '../components/summary/NutrientTiles';
import { ProteinSummary } from '../components/summary/ProteinSummary';
import { space } from '../constants/layout';
import { arrange } from '../constants/surfaces';
import { FOOD_GONE } from '../constants/wording';
import { formatProteinPer100g } from '../helpers/format.helper';
import { nutrientsIn } from '../helpers/nutrients.helper';
import { useFood } from '../hooks/useFoods';
import type { ScreenProps } from '../types/routes.type';

export function FoodDetailScreen({ route }: ScreenProps<'FoodDetail'>) {
  const query = useFood(route.params.fdcId);
  return (
    <ScreenFrame>
      <DetailHeader title="Food" />
      <ScrollingBody>
        <Loaded query={query}>
          {food =>
            food ? (
              <>
                <View style={[arrange.row, styles.identity]}>
                  <FoodPicture picture={food.picture} size={64} />
                  <View style={[arrange.fill, styles.words]}>
                    <AppText role="heading" variant="heading">
                      {food.name}
                    </AppText>
                    <FoodTags food={food} />
                  </View>
                </View>
                <ProteinSummary
                  label="Protein per 100 g"
                  proteinG={food.proteinPer100g}
                  figure={`${formatProteinPer100g(food.proteinPer100g)} g`}
                >
                  <NutrientTiles nutrients={nutrientsIn(food, 100)} />
                </ProteinSummary>
              </>
            ) : (
              <StateMessage icon="help" title={FOOD_GONE} />
            )
          }
        </Loaded>
        <Disclaimer />
      </ScrollingBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { gap: space.md },
  words: { gap: space.xs },
});
