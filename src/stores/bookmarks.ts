import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { create } from 'zustand';

import type { Article, Video } from '@/api/types';
import type { ItemKind } from '@/domain/retention';
import type { FileService } from '@/services/files';

import {
  type Bookmark,
  BOOKMARK_DIRECTORY,
  BOOKMARK_FILE_VERSION,
  type BookmarkFile,
  bookmarkFileSchema,
  createIndexEntry,
} from './bookmark-files';
import { findBookmark, saveBookmarkIndex, useBookmarks } from './bookmark-index';
import { getServerNow } from './clock';
import { enqueueWrite, readJsonFile } from './stored-files';
import { type StorageServices, storeLoadedImages } from './stored-images';

export type BookmarkContent =
  { kind: 'article'; snapshot: Article } | { kind: 'video'; snapshot: Video };

/** Bookmarks removed since launch. Their files stay until the next launch, for Undo. */
export const useRemovedBookmarks = create<{ bookmarks: Bookmark[] }>(() => ({ bookmarks: [] }));

/** Returns null if the item is not bookmarked or its file is unreadable. */
export async function readBookmarkFile(
  files: FileService,
  kind: ItemKind,
  itemId: string,
): Promise<BookmarkFile | null> {
  const bookmark = findBookmark(kind, itemId);
  return bookmark ? readJsonFile(files, bookmark.path, bookmarkFileSchema) : null;
}

/** Bookmarks `content` with its loaded images. Resolves to whether it is stored. */
export async function addBookmark(
  services: StorageServices,
  content: BookmarkContent,
): Promise<boolean> {
  const isSaved = await enqueueWrite(async () => {
    if (findBookmark(content.kind, content.snapshot.id)) return true;
    const createdAt = new Date(getServerNow()).toISOString();
    await writeBookmark(services.files, createFile({ id: randomUUID(), createdAt }, content));
    return true;
  });
  await storeLoadedImages(
    services,
    findBookmark(content.kind, content.snapshot.id)?.imageUrls ?? [],
  );
  return isSaved;
}

/** Replaces the snapshot with the server's current copy, if the item is bookmarked. */
export function refreshBookmark(files: FileService, content: BookmarkContent): Promise<boolean> {
  return enqueueWrite(async () => {
    const bookmark = findBookmark(content.kind, content.snapshot.id);
    if (!bookmark) return true;
    const storedFile = await readBookmarkFile(files, bookmark.kind, bookmark.itemId);
    const file = createFile(bookmark, content);
    const isCurrent = !bookmark.isWithdrawn && JSON.stringify(file) === JSON.stringify(storedFile);
    if (!isCurrent) await writeBookmark(files, file);
    return true;
  });
}

/** Keeps the snapshot and marks it as withdrawn by the newsroom, if the item is bookmarked. */
export function markBookmarkWithdrawn(
  files: FileService,
  kind: ItemKind,
  itemId: string,
): Promise<boolean> {
  return enqueueWrite(async () => {
    const bookmark = findBookmark(kind, itemId);
    if (!bookmark || bookmark.isWithdrawn) return true;
    const file = await readBookmarkFile(files, kind, itemId);
    if (file) await writeBookmark(files, { ...file, isWithdrawn: true });
    else await saveIndexEntry(files, { ...bookmark, isWithdrawn: true });
    return true;
  });
}

export function removeBookmark(files: FileService, { kind, itemId }: Bookmark): Promise<boolean> {
  return enqueueWrite(async () => {
    // A write queued earlier may have replaced the file that the caller's entry names.
    const bookmark = findBookmark(kind, itemId);
    if (!bookmark) return true;
    useRemovedBookmarks.setState(({ bookmarks }) => ({ bookmarks: [bookmark, ...bookmarks] }));
    await saveBookmarkIndex(files, listOtherBookmarks(bookmark));
    return true;
  });
}

/** Undoes removeBookmark, unless the item has been bookmarked again. */
export function restoreBookmark(files: FileService, { kind, itemId }: Bookmark): Promise<boolean> {
  return enqueueWrite(async () => {
    const bookmark = findBookmark(kind, itemId, useRemovedBookmarks.getState());
    if (bookmark && !findBookmark(kind, itemId)) await saveIndexEntry(files, bookmark);
    return true;
  });
}

function createFile(
  { id, createdAt }: Pick<Bookmark, 'id' | 'createdAt'>,
  content: BookmarkContent,
): BookmarkFile {
  return v.parse(bookmarkFileSchema, {
    version: BOOKMARK_FILE_VERSION,
    id,
    createdAt,
    isWithdrawn: false,
    ...content,
  });
}

/** Writes a new file, then the index, then deletes the old file: a kill at any step loses nothing. */
async function writeBookmark(files: FileService, file: BookmarkFile): Promise<void> {
  const previousPath = findBookmark(file.kind, file.snapshot.id)?.path;
  const bookmark = createIndexEntry(file, `${BOOKMARK_DIRECTORY}/${randomUUID()}.json`);
  await files.writeText(bookmark.path, JSON.stringify(file));
  await saveIndexEntry(files, bookmark);
  if (previousPath) await files.deleteFile(previousPath);
}

function saveIndexEntry(files: FileService, bookmark: Bookmark): Promise<void> {
  return saveBookmarkIndex(files, [bookmark, ...listOtherBookmarks(bookmark)]);
}

function listOtherBookmarks({ kind, itemId }: Bookmark): Bookmark[] {
  return useBookmarks
    .getState()
    .bookmarks.filter((other) => other.kind !== kind || other.itemId !== itemId);
}
