import type { Connection } from '../../src/types/nutrition.type';

/** Replaces netinfo in the preview: in Chromium, netinfo ignores the online and offline events. */
export const browserConnection: Connection = {
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    const controller = new AbortController();
    for (const type of ['online', 'offline'])
      addEventListener(type, onChange, { signal: controller.signal });
    return () => controller.abort();
  },
};
