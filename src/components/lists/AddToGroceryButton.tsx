import type { StyleProp, ViewStyle } from 'react-native';
import { useAddToGrocery } from '../../hooks/useAddToGrocery';
import { useOpenGrocery } from '../../hooks/useOpenGrocery';
import type { Food } from '../../types/food.type';
import { Button } from '../Button';

interface Props {
  food: Food;
  style?: StyleProp<ViewStyle>;
}

export function AddToGroceryButton({ food, style }: Props) {
  const addToGrocery = useAddToGrocery();
  const openGrocery = useOpenGrocery();
  return (
    <Button
      icon="basket-outline"
      label="Add to grocery"
      onPress={() =>
        addToGrocery(food, { label: 'View', onPress: openGrocery })
      }
      style={style}
    />
  );
}
