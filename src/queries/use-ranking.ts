import { type QueryKey, useQuery } from '@tanstack/react-query';

import { filterUnexpired, type ItemKind } from '@/domain/retention';
import { useNow } from '@/stores/clock';
import { useUnwithdrawnItems } from '@/stores/withdrawals';

import { createPersistedQuery } from './persisted-query';
import { useFrozenValue } from './use-frozen-value';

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
  const { data, isPending } = useQuery(createPersistedQuery(queryKey, fetchItems));
  const shownData = useFrozenValue(data, isFrozen) ?? [];
  const items = useUnwithdrawnItems(kind, filterUnexpired(shownData, kind, useNow()));
  return { items, isPending };
}
