import * as v from 'valibot';

import type { ArticleListItem, VideoListItem } from '@/api/types';
import type { Language } from '@/domain/language';
import { filterUnexpired, type ItemKind } from '@/domain/retention';
import { listPersistedReplies } from '@/queries/persisted-query';
import type { FileService } from '@/services/files';
import { useArticleCache } from '@/stores/article-cache';
import { useBookmarks } from '@/stores/bookmark-index';
import { readBookmarkFile } from '@/stores/bookmarks';
import { getServerNow } from '@/stores/clock';
import { articleListItemSchema, videoListItemSchema } from '@/stores/content-schemas';
import { readStoredArticle } from '@/stores/stored-articles';

import { createDocument, type SearchDocument, stripMarkup } from './text-index';

const videoPageSchema = v.object({ items: v.array(videoListItemSchema) });

/** Returns the cached and the bookmarked articles in `lang`. */
export async function readArticleDocuments(
  files: FileService,
  lang: Language,
): Promise<SearchDocument<ArticleListItem>[]> {
  const cacheEntries = useArticleCache.getState().entries.filter((entry) => entry.lang === lang);
  const articleIds = [...cacheEntries.map(({ id }) => id), ...listBookmarkedIds('article', lang)];
  const documents = [];
  // One file at a time, so that key presses are handled in between.
  for (const articleId of new Set(articleIds)) {
    const article = await readStoredArticle(files, articleId);
    if (!article) continue;
    const texts = [article.title, article.summary, stripMarkup(article.bodyHtml)];
    documents.push(createDocument(v.parse(articleListItemSchema, article), texts));
  }
  return documents;
}

/** Returns the videos in `lang` of the stored list pages, which have only titles, and bookmarks. */
export async function readVideoDocuments(
  files: FileService,
  lang: Language,
): Promise<SearchDocument<VideoListItem>[]> {
  const listedVideos = listPersistedReplies()
    .flatMap((reply) => (v.is(videoPageSchema, reply) ? reply.items : []))
    .filter((video) => video.lang === lang);
  const documentsById = new Map<string, SearchDocument<VideoListItem>>();
  for (const video of filterUnexpired(listedVideos, 'video', getServerNow()).reverse()) {
    documentsById.set(video.id, createDocument(video, [video.title]));
  }
  for (const videoId of listBookmarkedIds('video', lang)) {
    const file = await readBookmarkFile(files, 'video', videoId);
    if (file?.kind !== 'video') continue;
    const video = file.snapshot;
    documentsById.set(videoId, createDocument(video, [video.title, video.description]));
  }
  return [...documentsById.values()];
}

function listBookmarkedIds(itemKind: ItemKind, lang: Language): string[] {
  const { bookmarks } = useBookmarks.getState();
  return bookmarks
    .filter(
      ({ kind, item, isWithdrawn }) => kind === itemKind && item.lang === lang && !isWithdrawn,
    )
    .map(({ itemId }) => itemId);
}
