import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { HttpError } from '@/api/errors';
import { selectIsOnline, useConnection } from '@/stores/connection';

export const STALE_TIME_MS = 30_000;

/** For replies that seldom change. */
export const LONG_STALE_TIME_MS = 300_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The HTTP client retries.
        retry: false,
        // The system's offline state can be stale, so a request is always attempted.
        networkMode: 'always',
        // An error reply itself ends the offline state, so refetching for it would loop.
        refetchOnReconnect: ({ state }) => !(state.error instanceof HttpError),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Makes queries refetch on reconnect and in the foreground. Returns the stop function. */
export function startRefetchTriggers(queryClient: QueryClient): () => void {
  onlineManager.setOnline(selectIsOnline(useConnection.getState()));
  const removeConnectionListener = useConnection.subscribe((state, previousState) => {
    // A new link refreshes everything. When only the API answers again, only stale and unanswered
    // queries refetch, or one failing route would keep the others refetching in a loop.
    if (state.isConnected && !previousState.isConnected) {
      void queryClient.invalidateQueries({ refetchType: 'active' }, { cancelRefetch: false });
    }
    onlineManager.setOnline(selectIsOnline(state));
  });
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    removeConnectionListener();
    appStateSubscription.remove();
  };
}
