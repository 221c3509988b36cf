import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

export function ReadFailure({ onRetry }: { onRetry(): void }) {
  return (
    <StateMessage
      icon="alert-circle-outline"
      title="Couldn't read this"
      detail="Nothing you saved has been changed."
    >
      <Button label="Retry" onPress={() => onRetry()} />
    </StateMessage>
  );
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows stored data once it is read, with a skeleton before and Retry on failure. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.isError) return <ReadFailure onRetry={query.refetch} />;
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
