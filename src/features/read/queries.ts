import { useQuery } from '@tanstack/react-query';

import { type ApiClient, getData } from '@/api/client';
import type { ArticleListItem, Page } from '@/api/types';
import type { Language } from '@/domain/language';
import { createPersistedQuery } from '@/queries/persisted-query';
import { useServices } from '@/services/services';

export type ArticleFilter = { lang: Language; categoryId: string | null };

export function createArticlePageFetcher(api: ApiClient, { lang, categoryId }: ArticleFilter) {
  return (before?: string, signal?: AbortSignal): Promise<Page<ArticleListItem>> =>
    getData(
      api.GET('/articles', {
        params: { query: { lang, category: categoryId ?? undefined, before } },
        signal,
      }),
    );
}

export function useMostRead(lang: Language) {
  const { api } = useServices();
  return useQuery(
    createPersistedQuery(['most-read', lang], (signal) =>
      getData(api.GET('/most-read', { params: { query: { lang } }, signal })),
    ),
  );
}
