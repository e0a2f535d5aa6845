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
  bookmarkSchema,
  createIndexEntry,
} from './bookmark-files';
import { getServerNow } from './clock';
import { createPersistedStore } from './persisted-store';
import { enqueueWrite, parseJson, readJsonFile } from './stored-files';
import { type StorageServices, storeLoadedImages } from './stored-images';

export type BookmarkContent =
  { kind: 'article'; snapshot: Article } | { kind: 'video'; snapshot: Video };

/** The index of the bookmark files, newest first. */
export const useBookmarks = createPersistedStore({
  name: 'bookmarks',
  version: 1,
  schema: v.object({
    bookmarks: v.array(bookmarkSchema),
    /** False when the stored index is missing or corrupt, until recoverBookmarks has run. */
    isComplete: v.boolean(),
  }),
  initialState: { bookmarks: [], isComplete: false },
});

/** Bookmarks removed since launch. Their files stay until the next launch, for Undo. */
export const useRemovedBookmarks = create<{ bookmarks: Bookmark[] }>(() => ({ bookmarks: [] }));

export function findBookmark(
  kind: ItemKind,
  itemId: string,
  { bookmarks }: { bookmarks: Bookmark[] } = useBookmarks.getState(),
): Bookmark | undefined {
  return bookmarks.find((bookmark) => bookmark.kind === kind && bookmark.itemId === itemId);
}

export function useBookmark(kind: ItemKind, itemId: string): Bookmark | undefined {
  return useBookmarks((state) => findBookmark(kind, itemId, state));
}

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
    return writeBookmark(services.files, createFile({ id: randomUUID(), createdAt }, content));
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
    return isCurrent || writeBookmark(files, file);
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
    if (file) return writeBookmark(files, { ...file, isWithdrawn: true });
    return saveIndex([{ ...bookmark, isWithdrawn: true }, ...listOtherBookmarks(bookmark)]);
  });
}

export function removeBookmark({ kind, itemId }: Bookmark): Promise<boolean> {
  return enqueueWrite(async () => {
    // A write queued earlier may have replaced the file that the caller's entry names.
    const bookmark = findBookmark(kind, itemId);
    if (!bookmark) return true;
    useRemovedBookmarks.setState(({ bookmarks }) => ({ bookmarks: [bookmark, ...bookmarks] }));
    return saveIndex(listOtherBookmarks(bookmark));
  });
}

/** Undoes removeBookmark, unless the item has been bookmarked again. */
export function restoreBookmark({ kind, itemId }: Bookmark): Promise<boolean> {
  return enqueueWrite(async () => {
    const bookmark = findBookmark(kind, itemId, useRemovedBookmarks.getState());
    if (!bookmark || findBookmark(kind, itemId)) return true;
    return saveIndex([bookmark, ...listOtherBookmarks(bookmark)]);
  });
}

/** Adds the bookmark files that the index lacks, unless it is complete. */
export function recoverBookmarks(files: FileService): Promise<boolean> {
  return enqueueWrite(async () => {
    if (useBookmarks.getState().isComplete) return true;
    const bookmarks = [...useBookmarks.getState().bookmarks];
    let isComplete = true;
    for (const path of await files.listFiles(BOOKMARK_DIRECTORY)) {
      const text = await files.readText(path).catch(() => null);
      // A read error can be transient. An incomplete index keeps the file for the next launch.
      if (text === null) isComplete = false;
      const file = parseJson(text ?? '', bookmarkFileSchema);
      if (file && !findBookmark(file.kind, file.snapshot.id, { bookmarks })) {
        bookmarks.push(createIndexEntry(file, path));
      }
    }
    return useBookmarks.saveState({ bookmarks: sortNewestFirst(bookmarks), isComplete });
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
async function writeBookmark(files: FileService, file: BookmarkFile): Promise<boolean> {
  const previousPath = findBookmark(file.kind, file.snapshot.id)?.path;
  const bookmark = createIndexEntry(file, `${BOOKMARK_DIRECTORY}/${randomUUID()}.json`);
  await files.writeText(bookmark.path, JSON.stringify(file));
  const isIndexed = await saveIndex([bookmark, ...listOtherBookmarks(bookmark)]);
  const unusedPath = isIndexed ? previousPath : bookmark.path;
  if (unusedPath) await files.deleteFile(unusedPath);
  return isIndexed;
}

/** A failed write is rolled back, so the app never shows a bookmark that a restart would lose. */
async function saveIndex(bookmarks: Bookmark[]): Promise<boolean> {
  const previousState = useBookmarks.getState();
  const isSaved = await useBookmarks.saveState({ bookmarks: sortNewestFirst(bookmarks) });
  if (!isSaved) await useBookmarks.saveState(previousState);
  return isSaved;
}

function listOtherBookmarks({ kind, itemId }: Bookmark): Bookmark[] {
  return useBookmarks
    .getState()
    .bookmarks.filter((other) => other.kind !== kind || other.itemId !== itemId);
}

function sortNewestFirst(bookmarks: Bookmark[]): Bookmark[] {
  return bookmarks.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
