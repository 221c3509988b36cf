import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default scheduler, setTimeout, delays each query result by up to a frame.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Reads are local: they work offline, and only the app's own writes outdate them.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });
