import type { ScreenState } from './screen-state';

export const weatherStates: ScreenState[] = [];
