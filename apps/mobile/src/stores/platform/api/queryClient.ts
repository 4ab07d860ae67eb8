import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { observeSessions } from '../sessions/sessionStore';
import { useNetworkStore } from './networkStore';

/** Cache of server responses and, through `defineLocalQuery`, of SQLite reads. */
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
