import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Language } from '@/domain/language';
import { getOlderPagesStatus, mergePages, type OlderPagesStatus } from '@/queries/pages';
import { STALE_TIME_MS } from '@/queries/query-client';
import { usePublicItems } from '@/queries/use-public-items';
import { useServices } from '@/services/services';
import { useConnection, useIsConnected } from '@/stores/connection';
import { useUnwithdrawnItems } from '@/stores/withdrawals';

import { isQueryLongEnough } from './query-limits';
import type { ResultSequence, SearchItem, SearchScope } from './search-scopes';
import { createTextIndex, searchTextIndex } from './text-index';

type SearchRequest<Item> = {
  scope: SearchScope<Item>;
  query: string;
  lang: Language;
  /** While true, the server is not asked. */
  isTyping: boolean;
};

export type SearchResults<Item> = {
  isLoading: boolean;
  /** True when the results come from the items stored on the phone. */
  isOffline: boolean;
  sequence: ResultSequence<Item>;
  interpretedQuery: string | null;
  olderPages: { status: OlderPagesStatus; loadPage: () => void } | null;
};

export function useSearchResults<Item extends SearchItem>(
  request: SearchRequest<Item>,
): SearchResults<Item> {
  const serverResults = useServerResults(request);
  const savedResults = useSavedResults(request, serverResults === null);
  return serverResults ?? savedResults;
}

/** Returns null without a connection, or when the server does not deliver the first page. */
function useServerResults<Item extends SearchItem>({
  scope,
  query,
  lang,
  isTyping,
}: SearchRequest<Item>): SearchResults<Item> | null {
  const { api } = useServices();
  const isConnected = useIsConnected();
  const isApiReachable = useConnection((state) => state.isApiReachable);

  const fetchPage = (before?: string, signal?: AbortSignal) =>
    scope.fetchPage(api, { q: query, lang, before }, signal);
  const { data, fetchNextPage, isError, isFetchingNextPage, isFetchNextPageError } =
    useInfiniteQuery({
      // The key follows every key press, which cancels the request for the previous text.
      queryKey: ['search', scope.kind, lang, query],
      queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      enabled: isQueryLongEnough(query) && !isTyping,
      // A refetch would download every loaded page again and shift the results.
      staleTime: 'static',
      gcTime: STALE_TIME_MS,
    });
  const { items: mergedItems, nextCursor } = mergePages(data?.pages ?? []);
  const items = usePublicItems(scope.kind, mergedItems);

  if (!isConnected || (!data && (isError || !isApiReachable))) return null;
  return {
    isLoading: !data,
    isOffline: false,
    sequence: { items, nextCursor, fetchPage },
    interpretedQuery: data?.pages[0]?.interpretedQuery ?? null,
    olderPages: {
      status: getOlderPagesStatus({
        nextCursor,
        isFetching: isFetchingNextPage,
        isError: isFetchNextPageError,
      }),
      loadPage: () => void fetchNextPage(),
    },
  };
}

function useSavedResults<Item extends SearchItem>(
  { scope, query, lang }: SearchRequest<Item>,
  isEnabled: boolean,
): SearchResults<Item> {
  const { files } = useServices();
  const { data: index, isPending } = useQuery({
    queryKey: ['search-index', scope.kind, lang],
    async queryFn() {
      const documents = await scope.readSavedDocuments(files, lang);
      documents.sort(
        (first, second) => Date.parse(second.item.publishedAt) - Date.parse(first.item.publishedAt),
      );
      return createTextIndex(documents);
    },
    enabled: isEnabled,
    // Built once for each visit to the screen.
    staleTime: 'static',
    gcTime: 0,
  });
  const matches = index && isEnabled ? searchTextIndex(index, query) : [];
  const items = useUnwithdrawnItems(scope.kind, matches);

  return {
    isLoading: isPending,
    isOffline: true,
    sequence: { items, nextCursor: null },
    interpretedQuery: null,
    olderPages: null,
  };
}
