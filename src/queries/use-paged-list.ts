import { hashKey, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Page } from '@/api/types';
import { filterUnexpired, type ItemKind } from '@/domain/retention';
import { getServerNow } from '@/stores/clock';
import { useConnection } from '@/stores/connection';
import { useUnwithdrawnItems } from '@/stores/withdrawals';

import { createPersistedQuery } from './persisted-query';
import { useFrozenValue } from './use-frozen-value';
import { type ScrollState, useScrollState } from './use-scroll-state';

const POLL_INTERVAL_MS = 60_000;

type PagedListOptions<Item> = {
  kind: ItemKind;
  queryKey: QueryKey;
  /** Fetches the page before `cursor`, or the first page without one. */
  fetchPage: (cursor?: string, signal?: AbortSignal) => Promise<Page<Item>>;
};

export type OlderPagesStatus = 'available' | 'loading' | 'failed' | 'ended';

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
}: PagedListOptions<Item>): PagedList<Item> {
  const scrollState = useScrollState(hashKey(queryKey));
  const isConnected = useConnection((state) => state.isConnected);
  const isFocused = useIsFocused();

  const {
    data: latestPage,
    dataUpdatedAt,
    errorUpdatedAt,
    isFetched,
  } = useQuery({
    ...createPersistedQuery([...queryKey, 'first'], (signal) => fetchPage(undefined, signal)),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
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

  const items = useUnwithdrawnItems(kind, mergePages(kind, firstPage, olderData?.pages));
  const nextCursor = (olderData?.pages.at(-1) ?? firstPage)?.nextCursor ?? null;
  const isReady = isFetched || items.length > 0;
  const isOffline = !isConnected || errorUpdatedAt > dataUpdatedAt;

  return {
    kind,
    items,
    nextCursor,
    status: isOffline ? 'offline' : isReady ? 'ready' : 'loading',
    updatedAt: latestPage ? dataUpdatedAt : null,
    olderPagesStatus: getOlderPagesStatus({ nextCursor, isFetching, isError }),
    hasNewItems: hasNewerItem(latestPage, firstPage),
    ...scrollState,
    loadOlderPage() {
      if (nextCursor) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** An item whose time was edited can be on two pages, and a persisted page can have expired. */
export function mergePages<Item extends { id: string; publishedAt: string }>(
  kind: ItemKind,
  firstPage: Page<Item> | undefined,
  olderPages: Page<Item>[] = [],
): Item[] {
  const items = [firstPage, ...olderPages].flatMap((page) => page?.items ?? []);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return filterUnexpired([...itemsById.values()], kind, getServerNow());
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

export function getOlderPagesStatus(state: {
  nextCursor: string | null;
  isFetching: boolean;
  isError: boolean;
}): OlderPagesStatus {
  if (state.nextCursor === null) return 'ended';
  if (state.isFetching) return 'loading';
  return state.isError ? 'failed' : 'available';
}
