import type { Article } from '@/api/types';
import { fetchArticle } from '@/queries/fetch-article';
import { type ItemState, useItem } from '@/queries/use-item';
import { useServices } from '@/services/services';
import { readStoredArticle } from '@/stores/stored-articles';

/** Returns the stored copy at once, and the server's when `shouldFetch` and it has arrived. */
export function useArticle(articleId: string, shouldFetch = true): ItemState<Article> {
  const services = useServices();
  return useItem({
    kind: 'article',
    itemId: articleId,
    readStoredItem: () => readStoredArticle(services.files, articleId),
    fetchItem: (signal) => fetchArticle(services, articleId, signal),
    shouldFetch,
  });
}
