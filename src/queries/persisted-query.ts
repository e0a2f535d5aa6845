import {
  hashKey,
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import * as v from 'valibot';

import { createPersistedStore } from '@/stores/persisted-store';

import { STALE_TIME_MS } from './query-client';

type PersistedQueryOptions<Data> = {
  queryKey: QueryKey;
  fetchData: (signal: AbortSignal) => Promise<Data>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
};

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
  reportsSaveFailures: false,
});

/** Discards every reply, in memory and in storage. */
export function clearQueries(queryClient: QueryClient): void {
  void useQuerySnapshots.saveState({ snapshots: [] });
  queryClient.clear();
}

/**
 * A query whose last reply is there at once after a restart, then refreshed. Tabs and covered
 * screens stay mounted, so it sends requests only while its screen is focused.
 */
export function usePersistedQuery<Data>({
  queryKey,
  fetchData,
  enabled = true,
  staleTime = STALE_TIME_MS,
  refetchInterval,
}: PersistedQueryOptions<Data>): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  const queryHash = hashKey(queryKey);

  return useQuery<Data>({
    queryKey,
    async queryFn({ signal }) {
      const data = await fetchData(signal);
      saveSnapshot(queryHash, data);
      return data;
    },
    enabled: enabled && isFocused,
    refetchInterval,
    initialData: () => findSnapshot(queryHash)?.data as Data | undefined,
    // A snapshot is always stale, also when the phone's clock has been set back.
    initialDataUpdatedAt: () => Math.min(findSnapshot(queryHash)?.updatedAt ?? 0, Date.now()),
    staleTime: (query) => (query.isFetched() ? staleTime : 0),
  });
}

/** Returns the stored reply of every persisted query, newest first. */
export function listPersistedReplies(): unknown[] {
  return useQuerySnapshots.getState().snapshots.map(({ data }) => data);
}

function findSnapshot(queryHash: string) {
  return useQuerySnapshots.getState().snapshots.find((other) => other.queryHash === queryHash);
}

function saveSnapshot(queryHash: string, data: unknown): void {
  void useQuerySnapshots.saveState(({ snapshots }) => ({
    snapshots: [
      { queryHash, data, updatedAt: Date.now() },
      ...snapshots.filter((other) => other.queryHash !== queryHash),
    ].slice(0, SNAPSHOT_CAPACITY),
  }));
}
