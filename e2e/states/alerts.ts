import type { ScreenState } from './screen-state';

export const alertsStates: ScreenState[] = [];
