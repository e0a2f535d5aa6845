import type { ScreenState } from './screen-state';

export const feedbackStates: ScreenState[] = [];
