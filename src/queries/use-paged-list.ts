import { hashKey, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

import type { Page } from '@/api/types';
import type { ItemKind } from '@/domain/retention';
import { useIsConnected } from '@/stores/connection';

import { getOlderPagesStatus, mergePages, type OlderPagesStatus } from './pages';
import { usePersistedQuery } from './persisted-query';
import { hasLastRequestFailed } from './query-status';
import { useFrozenValue } from './use-frozen-value';
import { usePublicItems } from './use-public-items';
import { type ScrollState, useScrollState } from './use-scroll-state';

const POLL_INTERVAL_MS = 60_000;

/** Fetches the page before `cursor`, or the first page without one. */
export type PageFetcher<Item> = (cursor?: string, signal?: AbortSignal) => Promise<Page<Item>>;

type PagedListOptions<Item> = {
  kind: ItemKind;
  queryKey: QueryKey;
  fetchPage: PageFetcher<Item>;
  shouldPoll?: boolean;
};

export type PagedList<Item> = ScrollState & {
  kind: ItemKind;
  items: Item[];
  /** The cursor that follows `items`. */
  nextCursor: string | null;
  /** `offline`: there is no connection, or the last request for the first page failed. */
  status: 'loading' | 'ready' | 'offline';
  /** The phone's time when the first page last arrived, or null if it never has. */
  updatedAt: number | null;
  olderPagesStatus: OlderPagesStatus;
  /** True while newer items are held back because the reader has scrolled. */
  hasNewItems: boolean;
  loadOlderPage: () => void;
};

/**
 * A newest-first list. The first page is a query of its own, so a refresh costs one request however
 * far the reader has scrolled.
 */
export function usePagedList<Item extends { id: string; publishedAt: string }>({
  kind,
  queryKey,
  fetchPage,
  shouldPoll = true,
}: PagedListOptions<Item>): PagedList<Item> {
  const scrollState = useScrollState(hashKey(queryKey));
  const isConnected = useIsConnected();

  const firstPageQuery = usePersistedQuery({
    queryKey: [...queryKey, 'first'],
    fetchData: (signal) => fetchPage(undefined, signal),
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: shouldPoll && POLL_INTERVAL_MS,
  });
  const latestPage = firstPageQuery.data;
  const firstPage = useFrozenValue(latestPage, scrollState.isScrolled);
  const firstCursor = firstPage?.nextCursor ?? undefined;

  const {
    data: olderData,
    fetchNextPage,
    isFetching,
    isError,
  } = useInfiniteQuery({
    queryKey: [...queryKey, 'older', firstCursor],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  });

  const pages = firstPage ? [firstPage, ...(olderData?.pages ?? [])] : [];
  const { items: mergedItems, nextCursor } = mergePages(pages);
  const items = usePublicItems(kind, mergedItems);
  const isReady = firstPageQuery.isFetched || items.length > 0;
  const isOffline = hasLastRequestFailed(firstPageQuery) || !isConnected;

  return {
    kind,
    items,
    nextCursor,
    status: isOffline ? 'offline' : isReady ? 'ready' : 'loading',
    updatedAt: latestPage ? firstPageQuery.dataUpdatedAt : null,
    olderPagesStatus: getOlderPagesStatus({ nextCursor, isFetching, isError }),
    hasNewItems: hasNewerItem(latestPage, firstPage),
    ...scrollState,
    loadOlderPage() {
      if (nextCursor) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** An unknown item at the end of `latestPage` is an old one that a withdrawal has moved up. */
function hasNewerItem(
  latestPage?: Page<{ id: string; publishedAt: string }>,
  shownPage?: typeof latestPage,
): boolean {
  if (!latestPage || !shownPage) return false;
  const shownIds = new Set(shownPage.items.map(({ id }) => id));
  const oldestShownTime = Date.parse(shownPage.items.at(-1)?.publishedAt ?? '');
  return latestPage.items.some(
    ({ id, publishedAt }) => !shownIds.has(id) && Date.parse(publishedAt) > oldestShownTime,
  );
}
