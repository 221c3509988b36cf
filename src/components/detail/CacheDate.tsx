import { format } from 'date-fns/format';
import { AppText } from '../AppText';

interface Props {
  fetchedAt: Date;
  isStale: boolean;
  isRefreshing: boolean;
}

function getCaption({ fetchedAt, isStale, isRefreshing }: Props) {
  const date = format(fetchedAt, 'd MMM yyyy');
  if (isRefreshing) return `Updating the copy saved on ${date}…`;
  if (isStale) return `Showing the copy saved on ${date}`;
  return `From USDA FoodData Central, saved on ${date}`;
}

export function CacheDate(props: Props) {
  return (
    <AppText variant="caption" colour="secondary">
      {getCaption(props)}
    </AppText>
  );
}
