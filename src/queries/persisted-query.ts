import { hashKey, type QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';
import * as v from 'valibot';

import { createPersistedStore } from '@/stores/persisted-store';

import { STALE_TIME_MS } from './query-client';

/** At about 10 KB a reply, this stays far below AsyncStorage's 2 MB limit for a value. */
const SNAPSHOT_CAPACITY = 48;

/** The last reply of each persisted query, newest first. Raise `version` when a reply's shape changes. */
const useQuerySnapshots = createPersistedStore({
  name: 'query-snapshots',
  version: 1,
  schema: v.object({
    snapshots: v.array(
      v.object({ queryHash: v.string(), data: v.unknown(), updatedAt: v.number() }),
    ),
  }),
  initialState: { snapshots: [] },
});

/** Discards every reply, in memory and in storage. */
export function clearQueries(queryClient: QueryClient): void {
  void useQuerySnapshots.saveState({ snapshots: [] });
  queryClient.clear();
}

/** Returns the options of a query whose last reply is there at once after a restart, then refreshed. */
export function createPersistedQuery<Data>(
  queryKey: QueryKey,
  fetchData: (signal: AbortSignal) => Promise<Data>,
) {
  const queryHash = hashKey(queryKey);
  const findSnapshot = () =>
    useQuerySnapshots.getState().snapshots.find((snapshot) => snapshot.queryHash === queryHash);

  return queryOptions<Data>({
    queryKey,
    async queryFn({ signal }) {
      const data = await fetchData(signal);
      void useQuerySnapshots.saveState(({ snapshots }) => ({
        snapshots: [
          { queryHash, data, updatedAt: Date.now() },
          ...snapshots.filter((snapshot) => snapshot.queryHash !== queryHash),
        ].slice(0, SNAPSHOT_CAPACITY),
      }));
      return data;
    },
    initialData: () => findSnapshot()?.data as Data | undefined,
    // A snapshot is always stale, also when the phone's clock has been set back.
    initialDataUpdatedAt: () =>
      Math.min(findSnapshot()?.updatedAt ?? 0, Date.now() - STALE_TIME_MS),
  });
}

/** Returns the stored reply of every persisted query, newest first. */
export function listPersistedReplies(): unknown[] {
  return useQuerySnapshots.getState().snapshots.map(({ data }) => data);
}
