import { QueryClient } from '@tanstack/react-query';
import { persistQueries } from './persistedQueries';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
  }
}

const FRESH_MS = 5_000;

// "always": by default an offline call would wait, and be sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: FRESH_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

persistQueries(queryClient);
