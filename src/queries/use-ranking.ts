import type { QueryKey } from '@tanstack/react-query';

import type { ItemKind } from '@/domain/retention';

import { usePersistedQuery } from './persisted-query';
import { LONG_STALE_TIME_MS } from './query-client';
import { useFrozenValue } from './use-frozen-value';
import { usePublicItems } from './use-public-items';

type RankingOptions<Item> = {
  kind: ItemKind;
  queryKey: QueryKey;
  fetchItems: (signal: AbortSignal) => Promise<Item[]>;
  /** Keeps the items that are already shown, so that a scrolled list does not shift. */
  isFrozen: boolean;
};

export type Ranking<Item> = { items: Item[]; isPending: boolean };

/** "Most read" or "Most watched", without expired and withdrawn items. */
export function useRanking<Item extends { id: string; publishedAt: string }>({
  kind,
  queryKey,
  fetchItems,
  isFrozen,
}: RankingOptions<Item>): Ranking<Item> {
  const { data, isFetched } = usePersistedQuery({
    queryKey,
    fetchData: fetchItems,
    staleTime: LONG_STALE_TIME_MS,
  });
  const items = usePublicItems(kind, useFrozenValue(data, isFrozen) ?? []);
  // The query's own isPending is true again during each retry, which would shift the list.
  return { items, isPending: data === undefined && !isFetched };
}
