import { type ApiClient, getData } from '@/api/client';
import type { ArticleListItem } from '@/api/types';
import type { Language } from '@/domain/language';
import type { PageFetcher } from '@/queries/use-paged-list';
import { type Ranking, useRanking } from '@/queries/use-ranking';
import { useServices } from '@/services/services';

export type ArticleFilter = { lang: Language; categoryId: string | null };

export function createArticlePageFetcher(
  api: ApiClient,
  { lang, categoryId }: ArticleFilter,
): PageFetcher<ArticleListItem> {
  return (before, signal) =>
    getData(
      api.GET('/articles', {
        params: { query: { lang, category: categoryId ?? undefined, before } },
        signal,
      }),
    );
}

export function useMostRead(lang: Language, isFrozen: boolean): Ranking<ArticleListItem> {
  const { api } = useServices();
  return useRanking({
    kind: 'article',
    queryKey: ['most-read', lang],
    fetchItems: (signal) => getData(api.GET('/most-read', { params: { query: { lang } }, signal })),
    isFrozen,
  });
}
