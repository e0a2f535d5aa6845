import type { Article } from '@/api/types';
import type { FileService } from '@/services/files';

import { readCachedArticle } from './article-cache';
import { readBookmarkFile } from './bookmarks';

/** The bookmark comes first: every fetch refreshes it, but only a visible page refreshes the cache. */
export async function readStoredArticle(
  files: FileService,
  articleId: string,
): Promise<Article | null> {
  const file = await readBookmarkFile(files, 'article', articleId);
  return file?.kind === 'article' ? file.snapshot : readCachedArticle(files, articleId);
}
