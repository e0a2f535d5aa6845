import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useIsConnected, useIsSlowNetwork } from '@/stores/connection';

import type { VideoPlayback } from './use-video-playback';

/** Plays on opening and on reconnecting unless the network is slow, and pauses on leaving. */
export function usePlaybackTriggers(playback: VideoPlayback): void {
  const isFocused = useIsFocused();
  const isSlow = useIsSlowNetwork();
  const isConnected = useIsConnected();

  const handleConnect = useEffectEvent(() => {
    const isVisible = isFocused && AppState.currentState === 'active';
    const needsLoad = playback.state === 'idle' || playback.state === 'error';
    if (isVisible && needsLoad && !isSlow) playback.playVideo();
  });
  useEffect(() => {
    if (isConnected) handleConnect();
  }, [isConnected]);

  const handleBlur = useEffectEvent(playback.pauseVideo);
  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);

  const handleAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'background' && !playback.isFullscreen) playback.pauseVideo();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleAppStateChange(state),
    );
    return () => subscription.remove();
  }, []);
}
