import { useCallback } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the Lists tab on its Grocery segment, from any tab. */
export function useOpenGrocery() {
  const navigation = useAppNavigation();
  return useCallback(
    () =>
      navigation.navigate('ListsTab', {
        screen: 'Lists',
        params: { segment: 'grocery' },
        pop: true,
      }),
    [navigation],
  );
}
