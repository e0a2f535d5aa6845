import { create } from 'zustand';

import type { VideoListItem } from '@/api/types';

/** Hands a list item to the video screen, which shows it until the full video has loaded. */
export const useOpenedVideo = create<{ video: VideoListItem | null }>(() => ({ video: null }));
