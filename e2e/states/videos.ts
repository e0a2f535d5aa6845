import type { ScreenState } from './screen-state';

export const videosStates: ScreenState[] = [];
