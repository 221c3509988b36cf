import { useFullNutrition } from '../../hooks/useFullNutrition';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { CacheDate } from './CacheDate';
import { NutrientTable, type ServingSelectionProps } from './NutrientTable';
import { NutritionErrorNotice } from './NutritionErrorNotice';

interface Props extends ServingSelectionProps {
  fdcId: number;
}

export function FullNutrition({ fdcId, ...servingSelection }: Props) {
  const { entry, errorCode, isLoading, retry } = useFullNutrition(fdcId);
  // Offline, a cache entry of any age is a complete result.
  const isOfflineWithEntry = errorCode === 'offline' && entry !== null;
  return (
    <Card testID="full-nutrition" title="Full nutrition">
      {errorCode !== null && !isOfflineWithEntry && (
        <NutritionErrorNotice errorCode={errorCode} onRetry={retry} />
      )}
      {isLoading && !entry && <Skeleton rows={6} height={40} />}
      {entry && (
        <>
          <CacheDate
            fetchedAt={entry.fetchedAt}
            isStale={errorCode !== null}
            isRefreshing={isLoading}
          />
          <NutrientTable record={entry.record} {...servingSelection} />
        </>
      )}
    </Card>
  );
}
