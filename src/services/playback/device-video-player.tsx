import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from './playback-services';
import { createVideoPlayerAdapter } from './video-player-adapter';

const TIME_UPDATE_INTERVAL_SEC = 0.5;
const FULLSCREEN_OPTIONS = { enable: true, orientation: 'landscape' } as const;

export function DeviceVideoPlayer({ ref, onStatusChange }: VideoPlayerProps) {
  const player = useVideoPlayer(null, configurePlayer);
  const adapter = useMemo(() => createVideoPlayerAdapter(player), [player]);
  const viewRef = useRef<VideoView>(null);
  const emitStatus = useEffectEvent(onStatusChange);

  useEffect(() => adapter.subscribe((status) => emitStatus(status)), [adapter]);

  useImperativeHandle(
    ref,
    () => ({
      ...adapter.commands,
      enterFullscreen: () => void viewRef.current?.enterFullscreen(),
      exitFullscreen: () => void viewRef.current?.exitFullscreen(),
    }),
    [adapter],
  );

  return (
    <VideoView
      ref={viewRef}
      player={player}
      style={styles.video}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      fullscreenOptions={FULLSCREEN_OPTIONS}
      onFullscreenEnter={() => adapter.setFullscreen(true)}
      onFullscreenExit={() => adapter.setFullscreen(false)}
    />
  );
}

function configurePlayer(player: VideoPlayer) {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
