import { router } from 'expo-router';

import type { VideoListItem } from '@/api/types';
import { useOpenedVideo } from '@/stores/opened-video';

export function openVideo(video: VideoListItem): void {
  useOpenedVideo.setState({ video });
  router.navigate({ pathname: '/video/[id]', params: { id: video.id } });
}

/** Opens `video` instead of the current one. Each stacked video screen would hold a decoder. */
export function replaceVideo(video: VideoListItem): void {
  useOpenedVideo.setState({ video });
  router.replace({ pathname: '/video/[id]', params: { id: video.id } });
}
