import { useQuery } from '@tanstack/react-query';

import { getData } from '@/api/client';
import { useServices } from '@/services/services';
import { replaceWithdrawals } from '@/stores/withdrawals';

const SYNC_INTERVAL_MS = 300_000;

/** Applies the newsroom's withdrawals to lists, the article cache and bookmarks. */
export function useWithdrawalSync(): void {
  const { api, files } = useServices();
  useQuery({
    queryKey: ['withdrawals'],
    async queryFn({ signal }) {
      const withdrawals = await getData(api.GET('/withdrawals', { signal }));
      await replaceWithdrawals(files, withdrawals);
      return withdrawals;
    },
    refetchInterval: SYNC_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
