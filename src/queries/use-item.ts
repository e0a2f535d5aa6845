import { useQuery } from '@tanstack/react-query';

import { hasHttpStatus } from '@/api/errors';
import type { ItemKind } from '@/domain/retention';
import { useBookmark } from '@/stores/bookmark-index';
import { useWithdrawals } from '@/stores/withdrawals';

import { LONG_STALE_TIME_MS, STALE_TIME_MS } from './query-client';

type ItemOptions<Item> = {
  kind: ItemKind;
  itemId: string;
  readStoredItem: () => Promise<Item | null>;
  fetchItem: (signal: AbortSignal) => Promise<Item>;
  shouldFetch?: boolean;
};

export type ItemState<Item> = {
  status: 'ready' | 'loading' | 'offline' | 'expired' | 'withdrawn';
  /** Set when `status` is `ready`. */
  item?: Item;
  /** True when `item` is the bookmarked copy of something that the newsroom has withdrawn. */
  isWithdrawn?: boolean;
  isFetching: boolean;
};

/** Returns an article's or a video's stored copy at once, and the server's when it has arrived. */
export function useItem<Item>({
  kind,
  itemId,
  readStoredItem,
  fetchItem,
  shouldFetch = true,
}: ItemOptions<Item>): ItemState<Item> {
  const bookmark = useBookmark(kind, itemId);
  const isListedAsWithdrawn = useWithdrawals((state) => state[kind].includes(itemId));

  const { data: storedItem, isPending: isStoragePending } = useQuery({
    queryKey: [`stored-${kind}`, itemId],
    queryFn: readStoredItem,
    staleTime: 'static',
    gcTime: 0,
  });
  const { data, error, isFetching } = useQuery({
    queryKey: [kind, itemId],
    queryFn: ({ signal }) => fetchItem(signal),
    enabled: shouldFetch,
    // Opening an item revalidates it, but a swipe to a prefetched one does not download it again.
    staleTime: LONG_STALE_TIME_MS,
    refetchOnMount: (query) => query.isStaleByTime(STALE_TIME_MS) && 'always',
  });

  const isWithdrawn = isListedAsWithdrawn || hasHttpStatus(error, 410);
  const item = data ?? storedItem;
  if (isWithdrawn && !bookmark) return { status: 'withdrawn', isFetching };
  if (item) {
    return { status: 'ready', item, isWithdrawn: isWithdrawn || bookmark?.isWithdrawn, isFetching };
  }
  if (isStoragePending || !error) return { status: 'loading', isFetching };
  if (isWithdrawn) return { status: 'withdrawn', isFetching };
  // 422 answers a malformed id from a link.
  const isUnknown = hasHttpStatus(error, 404) || hasHttpStatus(error, 422);
  return { status: isUnknown ? 'expired' : 'offline', isFetching };
}
