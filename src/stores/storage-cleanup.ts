import { filterUnexpired } from '@/domain/retention';
import type { FileService } from '@/services/files';
import type { Services } from '@/services/services';

import {
  ARTICLE_DIRECTORY,
  getArticlePath,
  removeCachedArticles,
  useArticleCache,
} from './article-cache';
import { BOOKMARK_DIRECTORY } from './bookmark-files';
import { recoverBookmarks, useBookmarks } from './bookmark-index';
import { useRemovedBookmarks } from './bookmarks';
import { deleteFilesExcept, enqueueWrite } from './stored-files';
import { IMAGE_DIRECTORY, listImagePaths } from './stored-images';

/** Listing the directories is synchronous, so it waits until the first screen has drawn. */
const CLEANUP_DELAY_MS = 10_000;

/** Empties the article cache. Bookmarks and their images stay. Resolves to success. */
export async function clearArticleCache(files: FileService): Promise<boolean> {
  const articleIds = useArticleCache.getState().entries.map(({ id }) => id);
  const isCleared = await removeCachedArticles(files, articleIds);
  return (await deleteUnusedFiles(files)) && isCleared;
}

/** Deletes the article, bookmark and image files that no index entry refers to. */
export function deleteUnusedFiles(files: FileService): Promise<boolean> {
  return enqueueWrite(async () => {
    // An index that could not be read refers to files that the next launch may need.
    if (!useArticleCache.isLoaded()) return true;

    const { entries } = useArticleCache.getState();
    const { bookmarks, isComplete } = useBookmarks.getState();
    await deleteFilesExcept(
      files,
      ARTICLE_DIRECTORY,
      entries.map(({ id }) => getArticlePath(id)),
    );
    if (!isComplete) return true;

    const keptBookmarks = [...bookmarks, ...useRemovedBookmarks.getState().bookmarks];
    const imageUrls = [...entries, ...keptBookmarks].flatMap((entry) => entry.imageUrls);
    await deleteFilesExcept(
      files,
      BOOKMARK_DIRECTORY,
      keptBookmarks.map(({ path }) => path),
    );
    await deleteFilesExcept(files, IMAGE_DIRECTORY, imageUrls.flatMap(listImagePaths));
    return true;
  });
}

/** A restored backup has the cache's index but not its files. */
function removeEntriesWithoutFile(files: FileService): Promise<boolean> {
  return enqueueWrite(async () => {
    const paths = new Set(await files.listFiles(ARTICLE_DIRECTORY));
    const { entries } = useArticleCache.getState();
    const keptEntries = entries.filter(({ id }) => paths.has(getArticlePath(id)));
    return (
      keptEntries.length === entries.length || useArticleCache.saveState({ entries: keptEntries })
    );
  });
}

/**
 * Recovers bookmarks, deletes unused files, and purges expired articles whenever the API answers.
 * The purge takes its time from the reply: the phone's clock may be wrong. Returns the stop function.
 */
export function startStorageCleanup({ api, files }: Pick<Services, 'api' | 'files'>): () => void {
  void recoverBookmarks(files);
  const timer = setTimeout(async () => {
    await removeEntriesWithoutFile(files);
    await deleteUnusedFiles(files);
  }, CLEANUP_DELAY_MS);

  const removeOutcomeListener = api.addOutcomeListener(({ serverTime }) => {
    if (serverTime === null) return;
    const { entries } = useArticleCache.getState();
    const unexpiredEntries = new Set(filterUnexpired(entries, 'article', serverTime));
    const expiredIds = entries.filter((entry) => !unexpiredEntries.has(entry)).map(({ id }) => id);
    void removeCachedArticles(files, expiredIds);
  });

  return () => {
    clearTimeout(timer);
    removeOutcomeListener();
  };
}
