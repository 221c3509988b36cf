import { formatCount } from '../../helpers/format.helper';
import { NO_FILTERS } from '../../helpers/search/foodFilter.helper';
import type { FoodQuery, SuggestedQuery } from '../../types/search.type';
import { Button } from '../Button';
import { DidYouMean } from '../SearchHints';
import { StateMessage } from '../StateMessage';

interface Props {
  suggestion: SuggestedQuery | null;
  onSearch(query: FoodQuery): void;
}

export function NoFoods({ suggestion, onSearch }: Props) {
  const hidden = suggestion?.hiddenCount
    ? formatCount(suggestion.hiddenCount, 'matching food')
    : null;
  return (
    <StateMessage
      icon="search"
      title="No foods match"
      detail={
        hidden
          ? `Your filters hide ${hidden}.`
          : 'Check the spelling, or try fewer words.'
      }
    >
      {suggestion &&
        (hidden ? (
          <Button
            label={`Show ${hidden}`}
            onPress={() => onSearch(suggestion)}
          />
        ) : (
          <DidYouMean
            text={suggestion.text}
            onPress={() => onSearch(suggestion)}
          />
        ))}
      <Button
        kind="soft"
        label="Clear filters"
        onPress={() => onSearch({ text: '', filters: NO_FILTERS })}
      />
    </StateMessage>
  );
}
