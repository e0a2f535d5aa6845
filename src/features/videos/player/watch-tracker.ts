import type { ApiClient } from '@/api/client';
import type { VideoStatus } from '@/services/playback/playback-services';
import { selectIsOnline, useConnection } from '@/stores/connection';

import { getWatchRecord, saveWatchRecord } from './watch-history';

const VIEW_DURATION_SEC = 10;

/** Statuses are 0.5 s apart during playback, so a larger step in position is a seek. */
const MAXIMUM_PLAYBACK_STEP_SEC = 2;

/** The most playback that is repeated after the system kills the app. */
const SAVE_INTERVAL_SEC = 5;

/** A video that stopped this close to its start or its end starts from the beginning. */
const RESUME_MARGIN_SEC = 3;

type WatchTracker = { recordStatus: (status: VideoStatus) => void; savePosition: () => void };

/** Stores the resume position of `videoId`, and reports one view after VIEW_DURATION_SEC. */
export function createWatchTracker(api: ApiClient, videoId: string): WatchTracker {
  let lastStatus: VideoStatus | null = null;
  let playedSec = 0;

  function recordStatus(status: VideoStatus): void {
    const stepSec =
      lastStatus?.state === 'playing' ? status.positionSec - lastStatus.positionSec : 0;
    if (stepSec > 0 && stepSec <= MAXIMUM_PLAYBACK_STEP_SEC) playedSec += stepSec;
    lastStatus = status;

    // A clip shorter than VIEW_DURATION_SEC counts at its end, if most of it has played.
    const isWatchedToEnd = status.state === 'ended' && playedSec > status.durationSec / 2;
    if (playedSec >= VIEW_DURATION_SEC || isWatchedToEnd) reportView(api, videoId);

    const unsavedSec = Math.abs(status.positionSec - getWatchRecord(videoId).resumePositionSec);
    if (status.state !== 'playing' || unsavedSec >= SAVE_INTERVAL_SEC) savePosition();
  }

  function savePosition(): void {
    if (!lastStatus) return;
    const resumePositionSec = getResumePosition(lastStatus);
    if (resumePositionSec !== getWatchRecord(videoId).resumePositionSec) {
      saveWatchRecord(videoId, { resumePositionSec });
    }
  }

  return { recordStatus, savePosition };
}

function getResumePosition({ state, positionSec, durationSec }: VideoStatus): number {
  const isNearEnd = durationSec > 0 && durationSec - positionSec < RESUME_MARGIN_SEC;
  return state === 'ended' || isNearEnd || positionSec < RESUME_MARGIN_SEC ? 0 : positionSec;
}

function reportView(api: ApiClient, videoId: string): void {
  if (getWatchRecord(videoId).isViewReported || !selectIsOnline(useConnection.getState())) return;
  // A failed report is not repeated: its reply may be all that was lost.
  saveWatchRecord(videoId, { isViewReported: true });
  api.POST('/videos/{id}/views', { params: { path: { id: videoId } } }).catch(() => undefined);
}
