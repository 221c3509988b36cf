import { useCallback, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

export const DEBOUNCE_MS = 200;

/** A search field's state: `typed` is what it shows, and `settled` follows once typing pauses. */
export function useSearchText() {
  const [typed, setTyped] = useState('');
  const [settled, setSettled] = useState('');
  const settleSoon = useDebouncedCallback(setSettled, DEBOUNCE_MS);

  const type = useCallback(
    (text: string) => {
      setTyped(text);
      settleSoon(text.trim());
    },
    [settleSoon],
  );
  /** Puts text in the field and searches without waiting. */
  const replace = useCallback(
    (text: string) => {
      type(text);
      settleSoon.flush();
    },
    [type, settleSoon],
  );
  return { typed, settled, type, replace };
}

export type SearchText = ReturnType<typeof useSearchText>;
