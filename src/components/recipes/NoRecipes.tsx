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
      detail="Try a dish or an ingredient, such as salad or lentils."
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
