import { QueryClient } from '@tanstack/react-query';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Reads are local: they work offline, and only the app's own writes outdate them.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });
