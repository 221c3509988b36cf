import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../constants/layout';
import {
  MAX_SAVED_CALCULATIONS,
  SAVED_LIMIT_MESSAGE,
} from '../../helpers/savedCalculation.helper';
import { useSavedCalculationCount } from '../../hooks/useSavedCalculations';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SavedCalculationList } from './SavedCalculationList';

/** Lists saved calculations for deletion, and offers `onSave` once the count is below the limit. */
export function SavedLimitPrompt({ onSave }: { onSave(): void }) {
  const savedCount = useSavedCalculationCount().data ?? MAX_SAVED_CALCULATIONS;
  return (
    <>
      <View style={styles.prompt}>
        {savedCount < MAX_SAVED_CALCULATIONS ? (
          <Button label="Save calculation" onPress={onSave} />
        ) : (
          <Notice>{SAVED_LIMIT_MESSAGE}</Notice>
        )}
      </View>
      <SavedCalculationList />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: GUTTER, paddingBottom: space.md },
});
