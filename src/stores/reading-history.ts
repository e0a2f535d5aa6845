import * as v from 'valibot';

import { useBookmarks } from './bookmark-index';
import { createPersistedStore } from './persisted-store';

const HISTORY_CAPACITY = 1_000;

const recordSchema = v.object({
  articleId: v.string(),
  isReadReported: v.boolean(),
  /** The scroll offset as a fraction of the content height, which survives a font change. */
  position: v.number(),
});
type ReadingRecord = v.InferOutput<typeof recordSchema>;

/** The articles that the reader has opened, most recently changed first. */
const useReadingHistory = createPersistedStore({
  name: 'reading-history',
  version: 1,
  schema: v.object({ records: v.array(recordSchema) }),
  initialState: { records: [] },
  reportsSaveFailures: false,
});

export function findReadingRecord(
  articleId: string,
  { records } = useReadingHistory.getState(),
): ReadingRecord | undefined {
  return records.find((record) => record.articleId === articleId);
}

export function useIsArticleOpened(articleId: string): boolean {
  return useReadingHistory((state) => findReadingRecord(articleId, state) !== undefined);
}

/** Marks the article as opened and applies `changes` to its record. */
export function saveReadingRecord(
  articleId: string,
  changes: Partial<Omit<ReadingRecord, 'articleId'>> = {},
): void {
  const record = {
    articleId,
    isReadReported: false,
    position: 0,
    ...findReadingRecord(articleId),
    ...changes,
  };
  const bookmarkedIds = new Set(useBookmarks.getState().bookmarks.map(({ itemId }) => itemId));
  void useReadingHistory.saveState(({ records }) => ({
    records: [record, ...records.filter((other) => other.articleId !== articleId)].filter(
      (kept, index) => index < HISTORY_CAPACITY || bookmarkedIds.has(kept.articleId),
    ),
  }));
}
