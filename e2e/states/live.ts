import type { ScreenState } from './screen-state';

export const liveStates: ScreenState[] = [];
