import { useQuery } from '@tanstack/react-query';

import { hasHttpStatus } from '@/api/errors';
import type { Article } from '@/api/types';
import { fetchArticle } from '@/queries/fetch-article';
import type { FileService } from '@/services/files';
import { useServices } from '@/services/services';
import { readCachedArticle } from '@/stores/article-cache';
import { readBookmarkFile, useBookmark } from '@/stores/bookmarks';
import { useWithdrawals } from '@/stores/withdrawals';

export type ArticleState = { isFetching: boolean } & (
  | { status: 'ready'; article: Article; isWithdrawn: boolean }
  | {
      status: 'loading' | 'offline' | 'expired' | 'withdrawn';
      article?: undefined;
      isWithdrawn?: undefined;
    }
);

/** Returns the stored copy at once, and the server's when `shouldFetch` and it has arrived. */
export function useArticle(articleId: string, shouldFetch: boolean): ArticleState {
  const services = useServices();
  const bookmark = useBookmark('article', articleId);
  const isListedAsWithdrawn = useWithdrawals((state) => state.article.includes(articleId));

  const { data: storedArticle, isPending: isStoragePending } = useQuery({
    queryKey: ['stored-article', articleId],
    queryFn: () => readStoredArticle(services.files, articleId),
    staleTime: 'static',
    gcTime: 0,
  });
  const { data, error, isFetching } = useQuery({
    queryKey: ['article', articleId],
    queryFn: ({ signal }) => fetchArticle(services, articleId, signal),
    enabled: shouldFetch,
  });

  const isWithdrawn = isListedAsWithdrawn || hasHttpStatus(error, 410);
  const article = data ?? storedArticle;
  if (isWithdrawn && !bookmark) return { status: 'withdrawn', isFetching };
  if (article)
    return {
      status: 'ready',
      article,
      isWithdrawn: isWithdrawn || bookmark?.isWithdrawn === true,
      isFetching,
    };
  if (isStoragePending || !error) return { status: 'loading', isFetching };
  if (isWithdrawn) return { status: 'withdrawn', isFetching };
  // 422 answers a malformed id from a link.
  const isUnknown = hasHttpStatus(error, 404) || hasHttpStatus(error, 422);
  return { status: isUnknown ? 'expired' : 'offline', isFetching };
}

/** The bookmark comes first: every fetch refreshes it, but only a visible page refreshes the cache. */
async function readStoredArticle(files: FileService, articleId: string): Promise<Article | null> {
  const file = await readBookmarkFile(files, 'article', articleId);
  return file?.kind === 'article' ? file.snapshot : readCachedArticle(files, articleId);
}
