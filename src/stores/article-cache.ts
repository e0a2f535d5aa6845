import * as v from 'valibot';

import type { Article, ArticleListItem } from '@/api/types';
import { listImageUrls } from '@/domain/article-images';
import { filterUnexpired } from '@/domain/retention';
import type { FileService } from '@/services/files';

import { getServerNow, useNow } from './clock';
import { articleListItemSchema, articleSchema } from './content-schemas';
import { createPersistedStore } from './persisted-store';
import { enqueueWrite, readJsonFile } from './stored-files';
import { listImagePaths, type StorageServices, storeLoadedImages } from './stored-images';

const ARTICLE_CACHE_CAPACITY = 500;
export const ARTICLE_DIRECTORY = 'articles';

const FILE_VERSION = 1;
const fileSchema = v.object({ version: v.literal(FILE_VERSION), article: articleSchema });

const entrySchema = v.object({
  ...articleListItemSchema.entries,
  imageUrls: v.array(v.string()),
  cachedAt: v.number(),
  lastOpenedAt: v.number(),
});
export type CacheEntry = v.InferOutput<typeof entrySchema>;

/** The index of the article files, most recently opened first. */
export const useArticleCache = createPersistedStore({
  name: 'article-cache',
  version: 1,
  schema: v.object({ entries: v.array(entrySchema) }),
  initialState: { entries: [] },
});

export function getArticlePath(articleId: string): string {
  return `${ARTICLE_DIRECTORY}/${articleId}.json`;
}

/** Returns the unexpired cached articles of both languages, newest first. */
export function useCachedArticles(): ArticleListItem[] {
  const entries = useArticleCache((state) => state.entries);
  return filterUnexpired(entries, 'article', useNow()).sort(
    (first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
  );
}

/** Stores `article` and its loaded images as the most recently opened. Resolves to success. */
export async function cacheArticle(services: StorageServices, article: Article): Promise<boolean> {
  const { files } = services;
  const imageUrls = listImageUrls(article);

  const isSaved = await enqueueWrite(async () => {
    const path = getArticlePath(article.id);
    const text = JSON.stringify(v.parse(fileSchema, { version: FILE_VERSION, article }));
    // An unchanged article is not rewritten, so reopening it works on a full disk.
    if (text !== (await files.readText(path).catch(() => null))) await files.writeText(path, text);

    const now = getServerNow();
    const entry = v.parse(entrySchema, { ...article, imageUrls, cachedAt: now, lastOpenedAt: now });
    const entries = [
      entry,
      ...useArticleCache.getState().entries.filter(({ id }) => id !== article.id),
    ];
    const isIndexed = await useArticleCache.saveState({
      entries: entries.slice(0, ARTICLE_CACHE_CAPACITY),
    });
    for (const { id } of entries.slice(ARTICLE_CACHE_CAPACITY))
      await files.deleteFile(getArticlePath(id));
    return isIndexed;
  });

  if (isSaved) await storeLoadedImages(services, imageUrls);
  return isSaved;
}

/** Returns null for an article that is not cached, has expired or whose file is unreadable. */
export async function readCachedArticle(
  files: FileService,
  articleId: string,
): Promise<Article | null> {
  const entries = useArticleCache.getState().entries.filter(({ id }) => id === articleId);
  if (filterUnexpired(entries, 'article', getServerNow()).length === 0) return null;

  const file = await readJsonFile(files, getArticlePath(articleId), fileSchema);
  if (!file) await removeCachedArticles(files, [articleId]);
  return file?.article ?? null;
}

/** Removes the entries and their article files. deleteUnusedFiles removes their images. */
export function removeCachedArticles(files: FileService, articleIds: string[]): Promise<boolean> {
  return enqueueWrite(async () => {
    const removedIds = new Set(articleIds);
    const { entries } = useArticleCache.getState();
    const removedEntries = entries.filter(({ id }) => removedIds.has(id));
    if (removedEntries.length === 0) return true;

    // Files go first: on a full disk the index cannot be written until they have.
    for (const { id } of removedEntries) await files.deleteFile(getArticlePath(id));
    return useArticleCache.saveState({ entries: entries.filter(({ id }) => !removedIds.has(id)) });
  });
}

/** Returns the total size of the article and image files of `entries`. */
export async function measureCacheBytes(
  files: FileService,
  entries: CacheEntry[],
): Promise<number> {
  const paths = new Set(
    entries.flatMap(({ id, imageUrls }) => [
      getArticlePath(id),
      ...imageUrls.flatMap(listImagePaths),
    ]),
  );
  const byteCounts = await Promise.all([...paths].map((path) => files.getByteCount(path)));
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
}
