import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { getDefaultGrams } from '../../helpers/calculator.helper';
import { shortName } from '../../helpers/foodName.helper';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalculatorActions } from '../../hooks/useCalculator';
import type { Food } from '../../types/food.type';
import { Button } from '../Button';
import { AddToGroceryButton } from '../lists/AddToGroceryButton';

interface Props {
  food: Food;
  /** The amount that Calculate adds. */
  servingGrams?: number;
}

export function FoodActions({
  food,
  servingGrams = getDefaultGrams(food),
}: Props) {
  const navigation = useAppNavigation();
  const calculator = useCalculatorActions();

  function addToCalculator() {
    // Ignores the second press of a double tap.
    if (!navigation.isFocused()) return;
    calculator.addWithUndo(food, servingGrams, `Added ${shortName(food)}`);
    navigation.navigate('Calculator', undefined, { pop: true });
  }

  return (
    <View style={styles.actions}>
      <AddToGroceryButton food={food} style={styles.button} />
      <Button
        kind="soft"
        icon="calculator-outline"
        label="Calculate"
        onPress={addToCalculator}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
