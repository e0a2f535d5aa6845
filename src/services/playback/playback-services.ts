import type { ComponentType, Ref } from 'react';

import type { PlayerState } from '@/domain/player-state';

export type VideoStatus = {
  state: PlayerState;
  positionSec: number;
  /** 0 until the duration is known. Not meaningful for a live stream. */
  durationSec: number;
  /** Android shows fullscreen in another activity: AppState is `background` and timers stop. */
  isFullscreen: boolean;
};

export type VideoPlayerHandle = {
  /** Replaces the source and plays it. Without `startPositionSec`, live starts at the live edge. */
  load(url: string, startPositionSec?: number): void;
  /** Removes the source, which stops its download. */
  unload(): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Opens the system's landscape player, which has its own controls. */
  enterFullscreen(): void;
  exitFullscreen(): void;
};

export type VideoPlayerProps = {
  ref: Ref<VideoPlayerHandle>;
  /** Called whenever the status changes: twice a second during playback. */
  onStatusChange(status: VideoStatus): void;
};

export type LockScreenMetadata = { title: string; artist: string };

export type RadioService = {
  /** Replaces the source and plays it from the live edge, with lock-screen controls. */
  load(url: string, metadata: LockScreenMetadata): void;
  /** Releases the player and removes the lock-screen controls. */
  unload(): void;
  /** `playing` repeats about once a second during playback, also while the phone is locked. */
  subscribe(listener: (state: PlayerState) => void): () => void;
};

export type SpeechOptions = {
  /** An ISO 639-1 code. Android ignores a code with a region, such as `hi-IN`. */
  language: string;
  /** Called with the index in the text of each word. Some engines never call it. */
  onWordStart?(characterIndex: number): void;
};

export type SpeechResult = 'done' | 'stopped' | 'error';

/** There is no pause on Android: stop, then speak the remaining text. */
export type SpeechService = {
  /** `speak` resolves to `error` for a longer text. */
  maxTextLength: number;
  /** Check this first: without a voice, Android silently speaks in the system's language. */
  hasVoice(language: string): Promise<boolean>;
  /** Resolves when the utterance ends. Speak one utterance at a time. */
  speak(text: string, options: SpeechOptions): Promise<SpeechResult>;
  stop(): void;
};

export type PlaybackServices = {
  /** A video surface without controls that fills its parent. Unmounting releases the player. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  radio: RadioService;
  speech: SpeechService;
};
