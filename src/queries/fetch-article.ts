import { getData } from '@/api/client';
import { hasHttpStatus } from '@/api/errors';
import type { Article } from '@/api/types';
import type { Services } from '@/services/services';
import { refreshBookmark } from '@/stores/bookmarks';
import { addWithdrawal, removeWithdrawal } from '@/stores/withdrawals';

/** Fetches an article, and applies a correction or a withdrawal to its bookmark. Counts no read. */
export async function fetchArticle(
  { api, files }: Pick<Services, 'api' | 'files'>,
  articleId: string,
  signal?: AbortSignal,
): Promise<Article> {
  try {
    const article = await getData(
      api.GET('/articles/{id}', { params: { path: { id: articleId } }, signal }),
    );
    removeWithdrawal('article', articleId);
    void refreshBookmark(files, { kind: 'article', snapshot: article });
    return article;
  } catch (error) {
    if (hasHttpStatus(error, 410)) await addWithdrawal(files, 'article', articleId);
    throw error;
  }
}
