import { StyleSheet, View } from 'react-native';
import { GUTTER, space } from '../../constants/layout';
import {
  MAX_SAVED_CALCULATIONS,
  SAVED_LIMIT_MESSAGE,
} from '../../helpers/savedCalculation.helper';
import { useSavedCalculations } from '../../hooks/useSavedCalculations';
import { Button } from '../Button';
import { Loaded } from '../Loaded';
import { Notice } from '../Notice';
import { SavedCalculationList } from './SavedCalculationList';

/** Lists saved calculations for deletion, and offers `onSave` once the count is below the limit. */
export function SavedLimitPrompt({ onSave }: { onSave(): void }) {
  return (
    <Loaded query={useSavedCalculations()}>
      {calculations => (
        <>
          <View style={styles.prompt}>
            {calculations.length < MAX_SAVED_CALCULATIONS ? (
              <Button label="Save calculation" onPress={onSave} />
            ) : (
              <Notice>{SAVED_LIMIT_MESSAGE}</Notice>
            )}
          </View>
          <SavedCalculationList calculations={calculations} />
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: GUTTER, paddingBottom: space.md },
});
