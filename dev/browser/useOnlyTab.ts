import { useEffect, useState } from 'react';

const LOCK = 'proteinary-database';

/** Takes a lock that one tab at a time can hold, as only one can open the database. */
export function useOnlyTab() {
  const [state, setState] = useState<'asking' | 'waiting' | 'held'>('asking');

  useEffect(() => {
    const unmounted = Promise.withResolvers<void>();
    const hold = () => {
      setState('held');
      return unmounted.promise;
    };
    navigator.locks.request(LOCK, { ifAvailable: true }, lock => {
      if (lock) return hold();
      setState('waiting');
      return navigator.locks.request(LOCK, hold);
    });
    return unmounted.resolve;
  }, []);

  return state;
}
