import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@tarelka/core/api/errors';
import { useNetworkStore } from './networkStore';
import { observeSessions } from './sessionStore';

/** Cache of data that lives only on the server. Synced records use `createQueryStore`. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 10_000,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

observeSessions(() => () => queryClient.clear());

useNetworkStore.subscribe((state, previous) => {
  if (state.isServerReachable && !previous.isServerReachable) {
    void queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
  }
});
