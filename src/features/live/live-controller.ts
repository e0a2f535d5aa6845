import { AppState } from 'react-native';
import { create } from 'zustand';

import {
  IDLE_LIVE_STREAM,
  isLiveStreamActive,
  type LiveStreamEvent,
  type LiveStreamState,
  reduceLiveStream,
} from '@/domain/live-stream';
import { type AudioSource, releaseAudioFocus, requestAudioFocus } from '@/stores/audio-focus';
import { selectIsSlow, useConnection } from '@/stores/connection';

import type { LiveStream } from './queries';

const TICK_INTERVAL_MS = 1000;

type LivePlayer = { load: (url: string, title: string) => void; unload: () => void };

/** `stream` is kept through a pause, so that the mini-player can resume it. */
type LiveSession = { stream: LiveStream | null; state: LiveStreamState };

/** Runs reduceLiveStream against a player, outside React so that it needs no render to act. */
function createLiveController(audioSource: AudioSource) {
  const store = create<LiveSession>(() => ({ stream: null, state: IDLE_LIVE_STREAM }));
  let player: LivePlayer | null = null;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function dispatchEvent(event: LiveStreamEvent): void {
    const { stream, state: previousState } = store.getState();
    const connection = useConnection.getState();
    const { state, command } = reduceLiveStream(previousState, event, {
      now: Date.now(),
      // isApiReachable is left out: only a foreground timer restores it.
      isOnline: connection.isConnected,
      isSlow: selectIsSlow(connection),
      areTimersRunning: AppState.currentState === 'active',
    });
    store.setState({ state });

    clearTimeout(tickTimer);
    if (isLiveStreamActive(state.status) || state.sleepTimer !== null) {
      tickTimer = setTimeout(() => dispatchEvent({ type: 'tick' }), TICK_INTERVAL_MS);
    }

    if (command === 'load' && stream) {
      requestAudioFocus(audioSource, pauseStream);
      player?.load(
        state.playlist === 'lowest' ? stream.lowestVariantUrl : stream.url,
        stream.title,
      );
    } else if (command === 'unload') {
      player?.unload();
      releaseAudioFocus(audioSource);
    }
  }

  function startStream(stream: LiveStream): void {
    store.setState({ stream });
    dispatchEvent({ type: 'start' });
  }

  /** Unloads the source, because a paused player keeps downloading a live stream. */
  function pauseStream(): void {
    dispatchEvent({ type: 'stop' });
  }

  function closeStream(): void {
    pauseStream();
    clearTimeout(tickTimer);
    store.setState(store.getInitialState());
  }

  /** Returns the detach function, which also closes the stream. */
  function attachPlayer(livePlayer: LivePlayer): () => void {
    player = livePlayer;
    const removeConnectionListener = useConnection.subscribe((current, previous) => {
      if (current.isConnected !== previous.isConnected || current.type !== previous.type) {
        dispatchEvent({ type: 'connectionChange' });
      }
    });
    return () => {
      removeConnectionListener();
      closeStream();
      player = null;
    };
  }

  return { store, attachPlayer, startStream, pauseStream, closeStream, dispatchEvent };
}

export const videoController = createLiveController('liveVideo');
export const radioController = createLiveController('radio');
export const useVideoSession = videoController.store;
export const useRadioSession = radioController.store;
