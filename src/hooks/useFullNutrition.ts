import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { useAppParts } from '../context/AppPartsContext';
import { loadNutrition } from '../services/nutrition.service';
import type { NutritionResult } from '../types/nutrition.type';

interface State extends NutritionResult {
  /** What triggered the unfinished load, or null if there is none. */
  pendingLoad: 'automatic' | 'retry' | null;
}

/**
 * Loads the full nutrition of `fdcId` while the screen is focused. The state is
 * per screen: a failed shared query would refetch when another screen mounted it.
 */
export function useFullNutrition(fdcId: number) {
  const parts = useAppParts();
  const isOnline = useSyncExternalStore(
    parts.connection.subscribe,
    parts.connection.isOnline,
  );
  const [{ entry, errorCode, pendingLoad }, setState] = useState<State>({
    entry: null,
    errorCode: null,
    pendingLoad: 'automatic',
  });

  // A request can fail before the phone reports that its connection is lost.
  if (!isOnline && (errorCode === 'network' || errorCode === 'timeout'))
    setState({ entry, errorCode: 'offline', pendingLoad: null });

  if (isOnline && errorCode === 'offline')
    setState({ entry, errorCode: null, pendingLoad: 'automatic' });

  useFocusEffect(
    useCallback(() => {
      if (pendingLoad === null) return;
      const controller = new AbortController();
      loadNutrition(parts, fdcId, {
        signal: controller.signal,
        skipOnlineCheck: pendingLoad === 'retry',
        onStaleEntry: staleEntry =>
          setState({ entry: staleEntry, errorCode: null, pendingLoad }),
      }).then(result => {
        if (!controller.signal.aborted)
          setState({ ...result, pendingLoad: null });
      });
      return () => controller.abort();
    }, [parts, fdcId, pendingLoad]),
  );

  return {
    entry,
    errorCode,
    isLoading: pendingLoad !== null,
    retry: () => setState({ entry, errorCode: null, pendingLoad: 'retry' }),
  };
}
