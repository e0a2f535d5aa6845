import { useMutation, useQueryClient } from '@tanstack/react-query';

/** Backs pull to refresh and Retry: refetches the queries of the focused screen. */
export function useRefresh(): { isRefreshing: boolean; refreshScreen: () => void } {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }),
  });
  return { isRefreshing: isPending, refreshScreen: () => mutate() };
}
