import { type ApiClient, getData } from '@/api/client';
import { HttpError, NetworkError } from '@/api/errors';
import type { Article } from '@/api/types';
import { listImageUrls } from '@/domain/article-images';
import { chooseRenditionWidth, shouldLoadImages } from '@/domain/image-policy';
import type { Language } from '@/domain/language';
import { fetchArticle } from '@/queries/fetch-article';
import { cacheArticle, readCachedArticle } from '@/stores/article-cache';
import { selectQuality, useConnection } from '@/stores/connection';
import { useSettings } from '@/stores/settings';
import { downloadImage, type StorageServices } from '@/stores/stored-images';

export const DOWNLOAD_ARTICLE_COUNT = 30;

/** `skippedCount` counts the articles that failed or were withdrawn. */
export type DownloadProgress = { savedCount: number; skippedCount: number; totalCount: number };
export type DownloadOutcome = 'completed' | 'cancelled' | 'offline' | 'diskFull' | 'unavailable';

export type DownloadRequest = {
  lang: Language;
  /** The width at which the article screen draws an image. */
  imageWidthPx: number;
  /** Continues a failed download: a cached article is not fetched again. */
  isRetry?: boolean;
};

type DownloadOptions = DownloadRequest & {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
};

/** Stores the latest DOWNLOAD_ARTICLE_COUNT articles, newest first. Counts no read. */
export async function downloadArticles(
  services: StorageServices,
  options: DownloadOptions,
): Promise<DownloadOutcome> {
  const { lang, isRetry, signal, onProgress } = options;
  try {
    const articleIds = await fetchLatestIds(services.api, lang, signal);
    const progress = { savedCount: 0, skippedCount: 0, totalCount: articleIds.length };
    onProgress({ ...progress });

    // One request at a time: parallel requests share a 2G link and all reach the timeout.
    for (const articleId of articleIds) {
      const cachedArticle = isRetry ? await readCachedArticle(services.files, articleId) : null;
      const article = cachedArticle ?? (await fetchAvailableArticle(services, articleId, signal));
      if (signal.aborted) return 'cancelled';
      if (article && !(await cacheArticle(services, article))) return 'diskFull';
      progress[article ? 'savedCount' : 'skippedCount'] += 1;
      onProgress({ ...progress });
      if (article && !(await downloadImages(services, article, options))) return 'diskFull';
    }
    return progress.savedCount > 0 ? 'completed' : 'unavailable';
  } catch (error) {
    if (signal.aborted) return 'cancelled';
    return error instanceof NetworkError ? 'offline' : 'unavailable';
  }
}

async function fetchLatestIds(
  api: ApiClient,
  lang: Language,
  signal: AbortSignal,
): Promise<string[]> {
  const articleIds: string[] = [];
  let before: string | undefined;
  do {
    const page = await getData(
      api.GET('/articles', { params: { query: { lang, before } }, signal }),
    );
    articleIds.push(...page.items.map(({ id }) => id));
    before = page.nextCursor ?? undefined;
  } while (before && articleIds.length < DOWNLOAD_ARTICLE_COUNT);
  return articleIds.slice(0, DOWNLOAD_ARTICLE_COUNT);
}

/** Returns null if this article alone failed. Rejects if the API is unreachable. */
async function fetchAvailableArticle(
  services: StorageServices,
  articleId: string,
  signal: AbortSignal,
): Promise<Article | null> {
  try {
    return await fetchArticle(services, articleId, signal);
  } catch (error) {
    if (signal.aborted) throw error;
    // A long article can time out on a link that still works, so a small request decides.
    if (!(error instanceof HttpError)) await services.api.GET('/health', { signal });
    return null;
  }
}

/** Downloads the images that the image mode allows. Resolves to false if one cannot be written. */
async function downloadImages(
  services: StorageServices,
  article: Article,
  { imageWidthPx, signal }: DownloadOptions,
): Promise<boolean> {
  for (const imageUrl of listImageUrls(article)) {
    // The connection can change during a download, so the image mode is applied to each image.
    const quality = selectQuality(useConnection.getState());
    if (signal.aborted || !shouldLoadImages(useSettings.getState().imageMode, quality)) break;
    const width = chooseRenditionWidth({
      usage: 'lead',
      widthPx: imageWidthPx,
      isSlow: quality.isSlow,
    });
    if (!(await downloadImage(services, imageUrl, width))) return false;
  }
  return true;
}
