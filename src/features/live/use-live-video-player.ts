import { useFocusEffect } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import type { VideoPlayerHandle, VideoStatus } from '@/services/playback/playback-services';
import { useServices } from '@/services/services';

import { videoController } from './live-controller';

type LiveVideoPlayer = {
  playerRef: RefObject<VideoPlayerHandle | null>;
  handleStatusChange: (status: VideoStatus) => void;
};

/** Connects a VideoPlayer to its controller, and closes the stream when nobody can see it. */
export function useLiveVideoPlayer(): LiveVideoPlayer {
  const { api } = useServices();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const isFullscreenRef = useRef(false);

  useEffect(
    () =>
      videoController.attachPlayer({
        load: (url) => playerRef.current?.load(api.resolveUrl(url)),
        unload() {
          playerRef.current?.unload();
          if (isFullscreenRef.current) playerRef.current?.exitFullscreen();
        },
      }),
    [api],
  );

  useFocusEffect(closeStreamOnBlur);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && !isFullscreenRef.current) videoController.closeStream();
    });
    return () => subscription.remove();
  }, []);

  function handleStatusChange({ state, isFullscreen }: VideoStatus) {
    isFullscreenRef.current = isFullscreen;
    videoController.dispatchEvent({ type: 'playerState', playerState: state });
  }

  return { playerRef, handleStatusChange };
}

function closeStreamOnBlur() {
  return videoController.closeStream;
}
