import { Button } from '../Button';
import { DidYouMean } from '../SearchHints';
import { StateMessage } from '../StateMessage';

interface Props {
  suggestion: string | null;
  onSearch(text: string): void;
}

export function NoRecipes({ suggestion, onSearch }: Props) {
  return (
    <StateMessage
      icon="search"
      title="No recipes match"
      detail="Try a dish, an ingredient or a meal, such as salad, lentils or breakfast."
    >
      {suggestion !== null && (
        <DidYouMean text={suggestion} onPress={() => onSearch(suggestion)} />
      )}
      <Button
        kind="soft"
        label="Show all recipes"
        onPress={() => onSearch('')}
      />
    </StateMessage>
  );
}
