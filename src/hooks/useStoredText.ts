import { useState } from 'react';

/**
 * State for a controlled input that is stored on every keystroke. Query updates
 * render asynchronously, which would move the caret, so the typed text is held
 * locally until `storedText` matches it. A failed write reverts to `storedText`.
 */
export function useStoredText(
  storedText: string,
  storeText: (text: string) => Promise<boolean>,
) {
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === storedText) setPendingText(null);

  async function changeText(text: string) {
    setPendingText(text);
    const isStored = await storeText(text);
    if (!isStored) setPendingText(null);
  }

  return { text: pendingText ?? storedText, changeText };
}
