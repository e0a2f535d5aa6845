import type { ScreenState } from './screen-state';

export const bookmarksStates: ScreenState[] = [];
