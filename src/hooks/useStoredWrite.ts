import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { useToast } from '../context/ToastContext';
import type { Database } from '../types/database.type';

export type WriteOutcome<Result> = { ok: true; result: Result } | { ok: false };

/**
 * Gives a function that changes the stored data behind a query. `preview` shows
 * the change at once. A failure is shown, and the screen goes back to what is stored.
 * Pass a constant key, and the function stays the same between renders.
 */
export function useStoredWrite<Data>(queryKey: QueryKey) {
  const { db } = useAppParts();
  const client = useQueryClient();
  const toast = useToast();

  return useCallback(
    async <Result>(
      write: (db: Database) => Promise<Result>,
      preview?: (data: Data) => Data,
    ): Promise<WriteOutcome<Result>> => {
      // A read already under way knows nothing of this change, and would undo its preview.
      client.cancelQueries({ queryKey });
      if (preview)
        client.setQueryData<Data>(queryKey, data =>
          data === undefined ? data : preview(data),
        );
      try {
        return { ok: true, result: await write(db) };
      } catch {
        toast({
          message: "Couldn't save that change. Please try again.",
          failure: true,
        });
        return { ok: false };
      } finally {
        // The database works in order, so this read sees every write previewed so far.
        client.invalidateQueries({ queryKey });
      }
    },
    [client, db, queryKey, toast],
  );
}
