import { type ComponentProps, useEffect, useState } from 'react';

import { useAnnouncement } from '@/components/use-announcement';
import { VideoStatusOverlay } from '@/components/video-status-overlay';
import { useTranslation } from '@/locales/use-translation';
import { useRefresh } from '@/queries/use-refresh';
import { useIsConnected } from '@/stores/connection';

import { PlayerControls } from './player-controls';
import { StartOverlay } from './start-overlay';
import type { VideoPlayback } from './use-video-playback';

/** iOS reports no error for a stall. After this time Retry is offered, while the load continues. */
const STALL_TIMEOUT_MS = 20_000;

/** Chooses what is drawn over the video surface. */
export function PlayerOverlay({ playback }: { playback: VideoPlayback }) {
  const { t } = useTranslation();
  const { refreshScreen } = useRefresh();
  const { state, hasVideoFrame, playVideo } = playback;
  const isConnected = useIsConnected();
  const isStalled = useIsStalled(playback);

  function retryConnection() {
    // The system's offline state can be stale, and any reply from the API ends it.
    refreshScreen();
    playVideo();
  }

  if (!isConnected && (state === 'idle' || state === 'buffering' || state === 'error')) {
    return (
      <RetryOverlay
        status="offline"
        message={t('common.offline.title')}
        onRetry={retryConnection}
      />
    );
  }
  if (state === 'error') {
    return <RetryOverlay status="error" message={t('videos.player.failed')} onRetry={playVideo} />;
  }
  if (isStalled) {
    return (
      <RetryOverlay status="buffering" message={t('videos.player.stalled')} onRetry={playVideo} />
    );
  }
  if (state === 'idle') return <StartOverlay playback={playback} />;
  if (state === 'buffering' && !hasVideoFrame) {
    return <VideoStatusOverlay status="loading" message={t('videos.player.loading')} />;
  }
  return <PlayerControls playback={playback} />;
}

function RetryOverlay(props: Required<ComponentProps<typeof VideoStatusOverlay>>) {
  useAnnouncement(props.message);
  return <VideoStatusOverlay {...props} />;
}

function useIsStalled({ state, loadCount }: VideoPlayback): boolean {
  const isBuffering = state === 'buffering';
  const [isStalled, setIsStalled] = useState(false);
  useEffect(() => {
    if (!isBuffering) return;
    const timer = setTimeout(() => setIsStalled(true), STALL_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsStalled(false);
    };
  }, [isBuffering, loadCount]);
  return isBuffering && isStalled;
}
