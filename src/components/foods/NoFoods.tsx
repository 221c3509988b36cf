import { formatCount } from '../../helpers/format.helper';
import { NO_FILTERS } from '../../helpers/search/foodFilter.helper';
import type { FoodQuery, WayOut } from '../../types/search.type';
import { Button } from '../Button';
import { DidYouMean } from '../SearchHints';
import { StateMessage } from '../StateMessage';

interface Props {
  wayOut: WayOut | null;
  onSearch(query: FoodQuery): void;
}

export function NoFoods({ wayOut, onSearch }: Props) {
  const hidden = wayOut?.hiddenCount
    ? formatCount(wayOut.hiddenCount, 'matching food')
    : null;
  return (
    <StateMessage
      icon="search"
      title="No foods match"
      detail={
        hidden
          ? `Your filters hide ${hidden}.`
          : 'Check the spelling, or try fewer words or filters.'
      }
    >
      {wayOut &&
        (hidden ? (
          <Button label={`Show ${hidden}`} onPress={() => onSearch(wayOut)} />
        ) : (
          <DidYouMean text={wayOut.text} onPress={() => onSearch(wayOut)} />
        ))}
      <Button
        kind="soft"
        label="Clear filters"
        onPress={() => onSearch({ text: '', filters: NO_FILTERS })}
      />
    </StateMessage>
  );
}
