import { getData } from '@/api/client';
import type { Article } from '@/api/types';
import type { Services } from '@/services/services';
import { refreshBookmark } from '@/stores/bookmarks';

import { trackWithdrawal } from './track-withdrawal';

/** Fetches an article, and applies a correction or a withdrawal to its bookmark. Counts no read. */
export async function fetchArticle(
  { api, files }: Pick<Services, 'api' | 'files'>,
  articleId: string,
  signal?: AbortSignal,
): Promise<Article> {
  const request = getData(
    api.GET('/articles/{id}', { params: { path: { id: articleId } }, signal }),
  );
  const article = await trackWithdrawal(files, 'article', articleId, request);
  void refreshBookmark(files, { kind: 'article', snapshot: article });
  return article;
}
