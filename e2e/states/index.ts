import { alertsStates } from './alerts';
import { articleStates } from './article';
import { bookmarksStates } from './bookmarks';
import { feedbackStates } from './feedback';
import { liveStates } from './live';
import { moreStates } from './more';
import { readStates } from './read';
import type { ScreenState } from './screen-state';
import { searchStates } from './search';
import { shellStates } from './shell';
import { socialStates } from './social';
import { videosStates } from './videos';
import { weatherStates } from './weather';

export const SCREEN_STATES: ScreenState[] = [
  ...alertsStates,
  ...articleStates,
  ...bookmarksStates,
  ...feedbackStates,
  ...liveStates,
  ...moreStates,
  ...readStates,
  ...searchStates,
  ...shellStates,
  ...socialStates,
  ...videosStates,
  ...weatherStates,
];
