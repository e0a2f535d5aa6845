import type { ScreenState } from './screen-state';

export const socialStates: ScreenState[] = [];
