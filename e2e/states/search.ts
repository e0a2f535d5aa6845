import type { ScreenState } from './screen-state';

export const searchStates: ScreenState[] = [];
