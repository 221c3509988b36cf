import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { arrange } from '../../constants/surfaces';
import { useGroceryActions } from '../../hooks/useGrocery';
import type { GroceryItem } from '../../types/lists.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Meter } from '../Meter';

export function GroceryProgress({ items }: { items: GroceryItem[] }) {
  const { clearChecked } = useGroceryActions();
  const checkedCount = items.filter(item => item.checked).length;
  return (
    <View style={styles.progress}>
      <View style={arrange.apart}>
        <AppText testID="grocery-progress" variant="small" colour="secondary">
          <AppText variant="small" weight="bold" tabular>
            {`${checkedCount} of ${items.length}`}
          </AppText>
          {' ticked'}
        </AppText>
        <Button
          kind="link"
          label="Clear checked"
          disabled={checkedCount === 0}
          onPress={clearChecked}
        />
      </View>
      <Meter fraction={checkedCount / items.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already provides most of the top spacing.
  progress: { marginTop: -space.sm },
});
