import { useRef } from 'react';

import type { Video } from '@/api/types';
import type { VideoPlayerHandle } from '@/services/playback/playback-services';
import { useServices } from '@/services/services';

import { Poster } from './player-frame';
import { PlayerOverlay } from './player-overlay';
import { usePlaybackTriggers } from './use-playback-triggers';
import { useVideoPlayback } from './use-video-playback';

/** Fills a PlayerFrame. It holds the playback state, so a status update renders nothing else. */
export function InlinePlayer({ video }: { video: Video }) {
  const { VideoPlayer } = useServices().playback;
  const playerRef = useRef<VideoPlayerHandle>(null);
  const playback = useVideoPlayback(video, playerRef);
  usePlaybackTriggers(playback);

  return (
    <>
      <VideoPlayer ref={playerRef} onStatusChange={playback.handleStatusChange} />
      {!playback.hasVideoFrame && <Poster url={video.thumbUrl} />}
      <PlayerOverlay playback={playback} />
    </>
  );
}
