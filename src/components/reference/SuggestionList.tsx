import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import {
  getSuggestionPage,
  SUGGESTION_PAGE_SIZE,
} from '../../helpers/reference/suggestions.helper';
import { useCalculatorActions } from '../../hooks/useCalculator';
import type { Suggestion } from '../../types/reference.type';
import { Button } from '../Button';
import { SuggestionRow } from './SuggestionRow';

/** Shows `suggestions` one page at a time. */
export function SuggestionList({ suggestions }: { suggestions: Suggestion[] }) {
  const [pageIndex, setPageIndex] = useState(0);
  const calculatorActions = useCalculatorActions();

  const addSuggestion = ({ food, grams }: Suggestion) =>
    calculatorActions.addWithUndo(
      food,
      grams,
      `Added ${food.plainName} to the calculator`,
    );

  return (
    <View style={styles.list}>
      {getSuggestionPage(suggestions, pageIndex).map(suggestion => (
        <SuggestionRow
          // With an index key, a press that spans a re-ranking would add a different food.
          key={suggestion.food.fdcId}
          suggestion={suggestion}
          onAdd={addSuggestion}
        />
      ))}
      {suggestions.length > SUGGESTION_PAGE_SIZE && (
        <Button
          kind="link"
          icon="refresh"
          label="Show other foods"
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginBottom: -space.md } });
