import type { Article } from '@/api/types';
import { fetchArticle } from '@/queries/fetch-article';
import { useItem } from '@/queries/use-item';
import type { FileService } from '@/services/files';
import { useServices } from '@/services/services';
import { readCachedArticle } from '@/stores/article-cache';
import { readBookmarkFile } from '@/stores/bookmarks';

/** Returns the stored copy at once, and the server's when `shouldFetch` and it has arrived. */
export function useArticle(articleId: string, shouldFetch: boolean) {
  const services = useServices();
  const { item: article, ...state } = useItem({
    kind: 'article',
    itemId: articleId,
    readStoredItem: () => readStoredArticle(services.files, articleId),
    fetchItem: (signal) => fetchArticle(services, articleId, signal),
    shouldFetch,
  });
  return { ...state, article };
}

/** The bookmark comes first: every fetch refreshes it, but only a visible page refreshes the cache. */
async function readStoredArticle(files: FileService, articleId: string): Promise<Article | null> {
  const file = await readBookmarkFile(files, 'article', articleId);
  return file?.kind === 'article' ? file.snapshot : readCachedArticle(files, articleId);
}
