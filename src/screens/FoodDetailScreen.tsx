import { FoodDetail } from '../components/detail/FoodDetail';
import { DetailHeader } from '../components/DetailHeader';
import { Disclaimer } from '../components/Disclaimer';
import { FavouriteStar } from '../components/lists/FavouriteStar';
import { Loaded } from '../components/Loaded';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { StateMessage } from '../components/StateMessage';
import { FOOD_GONE } from '../constants/wording';
import { useFood } from '../hooks/useFoods';
import type { ScreenProps } from '../types/routes.type';

export function FoodDetailScreen({ route }: ScreenProps<'FoodDetail'>) {
  const query = useFood(route.params.fdcId);
  return (
    <ScreenFrame>
      <DetailHeader
        title="Food"
        action={query.data && <FavouriteStar food={query.data} />}
      />
      <ScrollingBody testID="food-detail">
        <Loaded query={query}>
          {food =>
            food ? (
              <FoodDetail key={food.fdcId} food={food} />
            ) : (
              <StateMessage
                icon="help"
                title={FOOD_GONE}
                detail="Search on Foods for one like it."
              />
            )
          }
        </Loaded>
        <Disclaimer />
      </ScrollingBody>
    </ScreenFrame>
  );
}
