import * as v from 'valibot';
import { create } from 'zustand';

import type { ItemKind } from '@/domain/retention';
import type { FileService } from '@/services/files';

import {
  type Bookmark,
  BOOKMARK_DIRECTORY,
  bookmarkFileSchema,
  bookmarkSchema,
  createIndexEntry,
} from './bookmark-files';
import { enqueueWrite, parseJson, readJsonFile } from './stored-files';

/** A file, because bookmarks have no limit and Android cannot read an AsyncStorage value over 2 MB. */
export const BOOKMARK_INDEX_PATH = 'bookmark-index.json';
const INDEX_VERSION = 1;

const indexSchema = v.object({
  /** Newest first. */
  bookmarks: v.array(bookmarkSchema),
  /** False when the stored index is missing or unreadable, until recoverBookmarks has run. */
  isComplete: v.boolean(),
});
type BookmarkIndex = v.InferOutput<typeof indexSchema>;

const indexFileSchema = v.object({ version: v.literal(INDEX_VERSION), index: indexSchema });

export const useBookmarks = create<BookmarkIndex>(() => ({ bookmarks: [], isComplete: false }));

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

export async function loadBookmarkIndex(files: FileService): Promise<void> {
  const file = await readJsonFile(files, BOOKMARK_INDEX_PATH, indexFileSchema);
  if (file) useBookmarks.setState(file.index);
}

/** The state changes after the write, so the app never shows a bookmark that a restart would lose. */
export async function saveBookmarkIndex(
  files: FileService,
  bookmarks: Bookmark[],
  isComplete = useBookmarks.getState().isComplete,
): Promise<void> {
  const index = { bookmarks: sortNewestFirst(bookmarks), isComplete };
  await files.writeText(BOOKMARK_INDEX_PATH, JSON.stringify({ version: INDEX_VERSION, index }));
  useBookmarks.setState(index);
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

    // The files are stored already, so they are listed even if the index cannot be written.
    useBookmarks.setState({ bookmarks: sortNewestFirst(bookmarks) });
    await saveBookmarkIndex(files, bookmarks, isComplete);
    return true;
  });
}

function sortNewestFirst(bookmarks: Bookmark[]): Bookmark[] {
  return bookmarks.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
