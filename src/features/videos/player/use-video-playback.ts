import { type RefObject, useEffect, useState } from 'react';

import type { Video } from '@/api/types';
import type { VideoPlayerHandle, VideoStatus } from '@/services/playback/playback-services';
import { useServices } from '@/services/services';
import { releaseAudioFocus, requestAudioFocus } from '@/stores/audio-focus';

import { getWatchRecord } from './watch-history';
import { createWatchTracker } from './watch-tracker';

export type VideoPlayback = VideoStatus & {
  /** False from the start of a load until its first frame. */
  hasVideoFrame: boolean;
  loadCount: number;
  handleStatusChange: (status: VideoStatus) => void;
  /** Starts, resumes, replays or retries, as `state` requires. */
  playVideo: () => void;
  pauseVideo: () => void;
  seekTo: (positionSec: number) => void;
  enterFullscreen: () => void;
};

/** The state and commands of the VideoPlayer at `playerRef`. Nothing loads before `playVideo`. */
export function useVideoPlayback(
  video: Video,
  playerRef: RefObject<VideoPlayerHandle | null>,
): VideoPlayback {
  const { api } = useServices();
  const [tracker] = useState(() => createWatchTracker(api, video.id));
  const [hasVideoFrame, setHasVideoFrame] = useState(false);
  const [loadCount, setLoadCount] = useState(0);
  const [status, setStatus] = useState<VideoStatus>(() => ({
    state: 'idle',
    positionSec: getWatchRecord(video.id).resumePositionSec,
    durationSec: 0,
    isFullscreen: false,
  }));
  const durationSec = status.durationSec || video.durationSec;

  useEffect(
    () => () => {
      tracker.savePosition();
      releaseAudioFocus('video');
    },
    [tracker],
  );

  function pauseVideo() {
    playerRef.current?.pause();
  }

  function playVideo() {
    requestAudioFocus('video', pauseVideo);
    if (status.state === 'ended') playerRef.current?.seekTo(0);
    if (status.state === 'ended' || status.state === 'paused') {
      playerRef.current?.play();
    } else {
      setHasVideoFrame(false);
      setLoadCount(loadCount + 1);
      playerRef.current?.load(api.resolveUrl(video.streamUrl), status.positionSec);
    }
  }

  function handleStatusChange(nextStatus: VideoStatus) {
    const { state, isFullscreen } = nextStatus;
    // A player without a source reports position 0, which must not replace the resume position.
    if (state === 'idle') return;
    setStatus(nextStatus);
    tracker.recordStatus(nextStatus);
    if (state === 'playing') {
      setHasVideoFrame(true);
      // The fullscreen controls resume without playVideo.
      requestAudioFocus('video', pauseVideo);
    }
    if (isFullscreen && (state === 'ended' || state === 'error'))
      playerRef.current?.exitFullscreen();
  }

  return {
    ...status,
    positionSec: status.state === 'ended' ? durationSec : status.positionSec,
    durationSec,
    hasVideoFrame,
    loadCount,
    handleStatusChange,
    playVideo,
    pauseVideo,
    seekTo: (positionSec) =>
      playerRef.current?.seekTo(Math.min(Math.max(positionSec, 0), durationSec)),
    enterFullscreen() {
      if (status.state === 'ended') playVideo();
      playerRef.current?.enterFullscreen();
    },
  };
}
