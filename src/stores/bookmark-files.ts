import * as v from 'valibot';

import { listImageUrls } from '@/domain/article-images';

import {
  articleListItemSchema,
  articleSchema,
  videoListItemSchema,
  videoSchema,
} from './content-schemas';

export const BOOKMARK_DIRECTORY = 'bookmarks';
export const BOOKMARK_FILE_VERSION = 1;

const recordEntries = { id: v.string(), createdAt: v.string(), isWithdrawn: v.boolean() };
const fileEntries = { ...recordEntries, version: v.literal(BOOKMARK_FILE_VERSION) };
const indexEntries = {
  ...recordEntries,
  itemId: v.string(),
  path: v.string(),
  imageUrls: v.array(v.string()),
};

/** A file holds a whole bookmark, so the index can be rebuilt from the files. */
export const bookmarkFileSchema = v.variant('kind', [
  v.object({ ...fileEntries, kind: v.literal('article'), snapshot: articleSchema }),
  v.object({ ...fileEntries, kind: v.literal('video'), snapshot: videoSchema }),
]);
export type BookmarkFile = v.InferOutput<typeof bookmarkFileSchema>;

/** An index entry holds what a list shows, and the `path` of the bookmark's file. */
export const bookmarkSchema = v.variant('kind', [
  v.object({ ...indexEntries, kind: v.literal('article'), item: articleListItemSchema }),
  v.object({ ...indexEntries, kind: v.literal('video'), item: videoListItemSchema }),
]);
export type Bookmark = v.InferOutput<typeof bookmarkSchema>;

export function createIndexEntry(file: BookmarkFile, path: string): Bookmark {
  const imageUrls =
    file.kind === 'article'
      ? listImageUrls(file.snapshot)
      : [file.snapshot.thumbUrl].filter(Boolean);
  return v.parse(bookmarkSchema, {
    ...file,
    itemId: file.snapshot.id,
    item: file.snapshot,
    path,
    imageUrls,
  });
}
