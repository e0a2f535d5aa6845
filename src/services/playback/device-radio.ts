import { Asset } from 'expo-asset';
import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import type { PlayerState } from '@/domain/player-state';

import type { LockScreenMetadata, RadioService } from './playback-services';

const STATUS_INTERVAL_MS = 1000;

export function createDeviceRadio(): RadioService {
  const listeners = new Set<(state: PlayerState) => void>();
  let session: { player: AudioPlayer; activation: Promise<void> } | null = null;

  function emitState(state: PlayerState) {
    listeners.forEach((listener) => listener(state));
  }

  function openSession(metadata: LockScreenMetadata) {
    // Without keepAudioSessionActive, iOS deactivates the shared audio session shortly after a
    // pause, which would silence a video that has just taken over.
    const player = createAudioPlayer(null, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.addListener('playbackStatusUpdate', (status) => {
      emitState(getPlayerState(status, player));
    });
    return { player, activation: activateBackgroundPlayback(player, metadata) };
  }

  /** Android stops background audio after about 3 minutes unless the lock screen is active. */
  async function activateBackgroundPlayback(player: AudioPlayer, metadata: LockScreenMetadata) {
    await setAudioModeAsync({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    const artworkUrl = await getArtworkFileUrl();
    if (session?.player !== player) return;
    player.setActiveForLockScreen(true, { ...metadata, artworkUrl }, { isLiveStream: true });
  }

  return {
    async load(url, metadata) {
      // A reload keeps the player: Android cannot start a foreground service from the background.
      session ??= openSession(metadata);
      const { player, activation } = session;
      try {
        await activation;
        if (session?.player !== player) return;
        player.replace({ uri: url });
        player.play();
      } catch {
        if (session?.player === player) emitState('error');
      }
    },

    unload() {
      if (!session) return;
      const { player } = session;
      session = null;
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function getPlayerState(status: AudioStatus, player: AudioPlayer): PlayerState {
  if (status.error) return 'error';
  if (status.didJustFinish) return 'ended';
  if (status.timeControlStatus === 'playing') return status.isBuffering ? 'buffering' : 'playing';
  // Events are asynchronous, so a pause counts only while the player is still paused.
  if (status.timeControlStatus !== 'paused' || !player.paused) return 'buffering';
  // Android also reports `paused` before the first frame, after an error and after the end.
  return status.isLoaded && status.playbackState !== 'ended' ? 'paused' : 'idle';
}

/** Resolves to undefined when the copy fails, since the radio plays without artwork too. */
async function getArtworkFileUrl(): Promise<string | undefined> {
  try {
    // In an Android release build, Asset.fromModule gives an image's drawable name as its
    // localUri. The lock screen needs a URL, and a new Asset copies the drawable to a file.
    const { name, type, hash, uri } = Asset.fromModule(
      require('@/assets/images/radio-artwork.png'),
    );
    const artwork = await new Asset({ name, type, hash, uri }).downloadAsync();
    return artwork.localUri ?? undefined;
  } catch {
    return undefined;
  }
}
