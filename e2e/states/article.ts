import type { ScreenState } from './screen-state';

export const articleStates: ScreenState[] = [];
