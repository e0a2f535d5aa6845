import alerts from './alerts.json';
import article from './article.json';
import bookmarks from './bookmarks.json';
import common from './common.json';
import feedback from './feedback.json';
import live from './live.json';
import more from './more.json';
import offline from './offline.json';
import read from './read.json';
import search from './search.json';
import settings from './settings.json';
import social from './social.json';
import videos from './videos.json';
import weather from './weather.json';

export const en = {
  alerts,
  article,
  bookmarks,
  common,
  feedback,
  live,
  more,
  offline,
  read,
  search,
  settings,
  social,
  videos,
  weather,
};
