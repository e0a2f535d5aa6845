import * as v from 'valibot';

import { createPersistedStore } from '@/stores/persisted-store';

const HISTORY_CAPACITY = 300;

const recordSchema = v.object({
  videoId: v.string(),
  resumePositionSec: v.number(),
  isViewReported: v.boolean(),
});
type WatchRecord = v.InferOutput<typeof recordSchema>;

/** The videos that the viewer has played, most recently changed first. */
const useWatchHistory = createPersistedStore({
  name: 'watch-history',
  version: 1,
  schema: v.object({ records: v.array(recordSchema) }),
  initialState: { records: [] },
  reportsSaveFailures: false,
});

export function getWatchRecord(videoId: string): WatchRecord {
  const record = useWatchHistory.getState().records.find((other) => other.videoId === videoId);
  return record ?? { videoId, resumePositionSec: 0, isViewReported: false };
}

export function saveWatchRecord(
  videoId: string,
  changes: Partial<Omit<WatchRecord, 'videoId'>>,
): void {
  const record = { ...getWatchRecord(videoId), ...changes };
  void useWatchHistory.saveState(({ records }) => {
    const otherRecords = records.filter((other) => other.videoId !== videoId);
    return { records: [record, ...otherRecords].slice(0, HISTORY_CAPACITY) };
  });
}
