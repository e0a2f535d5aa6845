import type { ScreenState } from './screen-state';

export const moreStates: ScreenState[] = [];
