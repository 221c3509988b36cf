import { formatDate } from '../../helpers/date.helper';
import { useFullNutrition } from '../../hooks/useFullNutrition';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { NutrientTable, type ServingSelectionProps } from './NutrientTable';
import { NutritionErrorNotice } from './NutritionErrorNotice';

interface Props extends ServingSelectionProps {
  fdcId: number;
}

export function FullNutrition({ fdcId, ...servingSelection }: Props) {
  const { entry, errorCode, isLoading, retry } = useFullNutrition(fdcId);
  // Offline, a cache entry of any age is a complete result.
  const isOfflineWithEntry = errorCode === 'offline' && entry !== null;
  const isStale = isLoading || errorCode !== null;
  return (
    <Card testID="full-nutrition" title="Full nutrition">
      {errorCode !== null && !isOfflineWithEntry && (
        <NutritionErrorNotice errorCode={errorCode} onRetry={retry} />
      )}
      {isLoading && !entry && <Skeleton rows={6} height={40} />}
      {entry && (
        <>
          {isStale && (
            <AppText variant="small" colour="notice">
              {isLoading ? 'Updating' : 'Showing'} the copy saved on{' '}
              {formatDate(entry.fetchedAt)}
            </AppText>
          )}
          <NutrientTable record={entry.record} {...servingSelection} />
          <AppText variant="caption" colour="secondary">
            From USDA FoodData Central, {formatDate(entry.fetchedAt)}
          </AppText>
        </>
      )}
    </Card>
  );
}
