import * as v from 'valibot';

import type { ItemKind } from '@/domain/retention';
import { createPersistedStore } from '@/stores/persisted-store';

export const RECENT_SEARCH_CAPACITY = 10;

/** The queries of each section, newest first. */
export const useRecentSearches = createPersistedStore<Record<ItemKind, string[]>>({
  name: 'recent-searches',
  version: 1,
  schema: v.object({ article: v.array(v.string()), video: v.array(v.string()) }),
  initialState: { article: [], video: [] },
});

export function setRecentSearches(kind: ItemKind, queries: string[]): void {
  void useRecentSearches.saveState({ [kind]: queries.slice(0, RECENT_SEARCH_CAPACITY) });
}

export function addRecentSearch(kind: ItemKind, query: string): void {
  const queries = useRecentSearches.getState()[kind];
  const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
  setRecentSearches(kind, [query, ...otherQueries]);
}
