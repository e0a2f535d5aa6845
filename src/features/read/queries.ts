import { type ApiClient, getData } from '@/api/client';
import type { ArticleListItem, Page } from '@/api/types';
import type { Language } from '@/domain/language';
import { useRanking } from '@/queries/use-ranking';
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

export function useMostRead(lang: Language, isFrozen: boolean) {
  const { api } = useServices();
  return useRanking({
    kind: 'article',
    queryKey: ['most-read', lang],
    fetchItems: (signal) => getData(api.GET('/most-read', { params: { query: { lang } }, signal })),
    isFrozen,
  });
}
