import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { shallow } from 'zustand/shallow';

import type { PlayerState } from '@/domain/player-state';

import type { VideoPlayerHandle, VideoStatus } from './playback-services';

type VideoPlayerAdapter = {
  commands: Omit<VideoPlayerHandle, 'enterFullscreen' | 'exitFullscreen'>;
  setFullscreen: (isFullscreen: boolean) => void;
  /** Returns the unsubscribe function. */
  subscribe: (onStatusChange: (status: VideoStatus) => void) => () => void;
};

/** Wraps an expo-video player's commands, and merges its events into one VideoStatus. */
export function createVideoPlayerAdapter(player: VideoPlayer): VideoPlayerAdapter {
  let listener: ((status: VideoStatus) => void) | null = null;
  let sourceStatus: VideoPlayerStatus = 'idle';
  /** Identifies the current load; null without a source. */
  let loadToken: object | null = null;
  /** expo-video reports "not playing" both for a pause and for a pending start. */
  let isPlayRequested = false;
  let isPlaying = false;
  let hasEnded = false;
  let isFullscreen = false;
  let positionSec = 0;
  let durationSec = 0;
  let lastStatus: VideoStatus | null = null;

  function getState(): PlayerState {
    if (!loadToken) return 'idle';
    if (sourceStatus === 'error') return 'error';
    if (hasEnded) return 'ended';
    if (!isPlayRequested) return 'paused';
    return isPlaying && sourceStatus === 'readyToPlay' ? 'playing' : 'buffering';
  }

  function emitStatus() {
    const status = { state: getState(), positionSec, durationSec, isFullscreen };
    if (shallow(status, lastStatus)) return;
    lastStatus = status;
    listener?.(status);
  }

  async function load(url: string, startPositionSec = 0) {
    const token = {};
    loadToken = token;
    sourceStatus = 'loading';
    isPlayRequested = true;
    hasEnded = false;
    positionSec = startPositionSec;
    durationSec = 0;
    emitStatus();
    try {
      await player.replaceAsync({ uri: url });
      if (loadToken !== token) return;
      if (startPositionSec > 0) player.currentTime = startPositionSec;
      if (isPlayRequested) player.play();
    } catch {
      if (loadToken !== token) return;
      sourceStatus = 'error';
      emitStatus();
    }
  }

  function unload() {
    if (!loadToken) return;
    loadToken = null;
    player.pause();
    void player.replaceAsync(null);
    emitStatus();
  }

  function play() {
    isPlayRequested = true;
    player.play();
    emitStatus();
  }

  function pause() {
    isPlayRequested = false;
    player.pause();
    emitStatus();
  }

  function seekTo(targetPositionSec: number) {
    hasEnded = false;
    positionSec = targetPositionSec;
    player.currentTime = targetPositionSec;
    emitStatus();
  }

  function setFullscreen(value: boolean) {
    isFullscreen = value;
    emitStatus();
  }

  function subscribe(onStatusChange: (status: VideoStatus) => void) {
    listener = onStatusChange;
    const subscriptions = [
      player.addListener('statusChange', ({ status }) => {
        sourceStatus = status;
        emitStatus();
      }),
      player.addListener('playingChange', (event) => {
        isPlaying = event.isPlaying;
        // Fullscreen controls, a phone call and leaving the app also play and pause.
        if (isPlaying || sourceStatus === 'readyToPlay') isPlayRequested = isPlaying;
        if (isPlaying) hasEnded = false;
        emitStatus();
      }),
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (!loadToken || sourceStatus !== 'readyToPlay') return;
        positionSec = currentTime;
        durationSec = Number.isFinite(player.duration) ? Math.max(player.duration, 0) : 0;
        emitStatus();
      }),
      player.addListener('playToEnd', () => {
        hasEnded = true;
        emitStatus();
      }),
    ];
    return () => {
      listener = null;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  return { commands: { load, unload, play, pause, seekTo }, setFullscreen, subscribe };
}
