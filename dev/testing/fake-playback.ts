import { useEffect, useImperativeHandle, useState } from 'react';

import type { PlayerState } from '@/domain/player-state';
import type {
  LockScreenMetadata,
  PlaybackServices,
  SpeechOptions,
  SpeechResult,
  VideoPlayerHandle,
  VideoPlayerProps,
  VideoStatus,
} from '@/services/playback/playback-services';

export type FakePlayback = ReturnType<typeof createFakePlayback>;

/** Players that record commands. A test reports progress for them, inside `act`. */
export function createFakePlayback() {
  const { video, VideoPlayer } = createFakeVideo();
  const services = { VideoPlayer, radio: createFakeRadio(), speech: createFakeSpeech() };
  return { ...(services satisfies PlaybackServices), video };
}

function createFakeVideo() {
  const listeners = new Map<VideoPlayerHandle, (status: VideoStatus) => void>();
  let activeHandle: VideoPlayerHandle | null = null;

  /** Describes and drives the player that loaded a source last. */
  const video = {
    /** The current source; null when unloaded or unmounted. */
    url: null as string | null,
    loadedUrls: [] as string[],
    status: { state: 'idle', positionSec: 0, durationSec: 0, isFullscreen: false } as VideoStatus,
    emitStatus(change: Partial<VideoStatus>) {
      video.status = { ...video.status, ...change };
      if (activeHandle) listeners.get(activeHandle)?.(video.status);
    },
  };

  function createHandle(): VideoPlayerHandle {
    function emitIfActive(change: Partial<VideoStatus>) {
      if (activeHandle === handle) video.emitStatus(change);
    }
    const handle: VideoPlayerHandle = {
      load(url, startPositionSec = 0) {
        activeHandle = handle;
        video.url = url;
        video.loadedUrls.push(url);
        video.emitStatus({ state: 'buffering', positionSec: startPositionSec });
      },
      unload() {
        if (activeHandle === handle) video.url = null;
        emitIfActive({ state: 'idle' });
      },
      play: () => emitIfActive({ state: 'playing' }),
      pause: () => emitIfActive({ state: 'paused' }),
      seekTo: (positionSec) => emitIfActive({ positionSec }),
      enterFullscreen: () => emitIfActive({ isFullscreen: true }),
      exitFullscreen: () => emitIfActive({ isFullscreen: false }),
    };
    return handle;
  }

  function VideoPlayer({ ref, onStatusChange }: VideoPlayerProps) {
    const [handle] = useState(createHandle);
    useImperativeHandle(ref, () => handle, [handle]);
    useEffect(() => {
      listeners.set(handle, onStatusChange);
      return () => void listeners.delete(handle);
    }, [handle, onStatusChange]);
    useEffect(() => handle.unload, [handle]);
    return null;
  }

  return { video, VideoPlayer };
}

function createFakeRadio() {
  const listeners = new Set<(state: PlayerState) => void>();
  const radio = {
    /** The current source; null when unloaded. */
    url: null as string | null,
    loadedUrls: [] as string[],
    metadata: null as LockScreenMetadata | null,
    load(url: string, metadata: LockScreenMetadata) {
      radio.url = url;
      radio.loadedUrls.push(url);
      radio.metadata = metadata;
    },
    unload() {
      radio.url = null;
      radio.metadata = null;
    },
    subscribe(listener: (state: PlayerState) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitState(state: PlayerState) {
      listeners.forEach((listener) => listener(state));
    },
  };
  return radio;
}

function createFakeSpeech() {
  let resolveUtterance: ((result: SpeechResult) => void) | undefined;
  const speech = {
    maxTextLength: 4000,
    voiceLanguages: ['en', 'hi'],
    /** The utterance in progress. */
    utterance: null as (SpeechOptions & { text: string }) | null,
    spokenTexts: [] as string[],
    hasVoice: async (language: string): Promise<boolean> =>
      speech.voiceLanguages.includes(language),
    speak(text: string, options: SpeechOptions) {
      speech.utterance = { text, ...options };
      speech.spokenTexts.push(text);
      return new Promise<SpeechResult>((resolve) => {
        resolveUtterance = resolve;
      });
    },
    stop() {
      speech.finishUtterance('stopped');
    },
    finishUtterance(result: SpeechResult = 'done') {
      speech.utterance = null;
      resolveUtterance?.(result);
    },
  };
  return speech;
}
