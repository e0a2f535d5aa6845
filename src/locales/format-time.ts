import dayjs, { extend } from 'dayjs';
import 'dayjs/locale/hi';
import relativeTime from 'dayjs/plugin/relativeTime';
import updateLocale from 'dayjs/plugin/updateLocale';

import type { Language } from '@/domain/language';

import { createTranslator } from './use-translation';

/** An ISO time or epoch milliseconds. Every function formats it in the phone's time zone. */
type Time = string | number;

const MINUTE_MS = 60_000;

// Whole units that have passed, always with a digit: "1 hour ago" from 60 to 119 minutes.
extend(relativeTime, {
  rounding: Math.floor,
  thresholds: [
    { l: 'm', r: 1, d: 'minute' },
    { l: 'mm', r: 59, d: 'minute' },
    { l: 'h', r: 119 },
    { l: 'hh', r: 23, d: 'hour' },
    { l: 'd', r: 47 },
    { l: 'dd', d: 'day' },
  ],
});
extend(updateLocale);
dayjs.updateLocale('en', {
  relativeTime: {
    past: '%s ago',
    m: '1 minute',
    mm: '%d minutes',
    h: '1 hour',
    hh: '%d hours',
    d: '1 day',
    dd: '%d days',
  },
});
dayjs.updateLocale('hi', {
  relativeTime: {
    past: '%s पहले',
    m: '1 मिनट',
    mm: '%d मिनट',
    h: '1 घंटा',
    hh: '%d घंटे',
    d: '1 दिन',
    dd: '%d दिन',
  },
  meridiem: getHindiDayPeriod,
  // Newspapers write these with an anusvara; dayjs has the older सितम्बर, नवम्बर and दिसम्बर.
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
});

const TIME_FORMATS: Record<Language, string> = { en: 'h:mm a', hi: 'A h:mm' };
const DATE_FORMATS: Record<Language, string> = { en: 'D MMM', hi: 'D MMMM' };

/** "12 minutes ago" */
export function formatTimeAgo(time: Time, lang: Language, now: number): string {
  if (dayjs(now).diff(time) < MINUTE_MS) return createTranslator(lang)('common.time.justNow');
  return dayjs(time).locale(lang).from(now);
}

/** "6:42 am" */
export function formatTime(time: Time, lang: Language): string {
  return dayjs(time).locale(lang).format(TIME_FORMATS[lang]);
}

/** "9 Jan", with the year unless it is that of `now`. */
export function formatDate(time: Time, lang: Language, now: number): string {
  const date = dayjs(time).locale(lang);
  return date.format(date.isSame(now, 'year') ? DATE_FORMATS[lang] : `${DATE_FORMATS[lang]} YYYY`);
}

/** "Today", "Yesterday" or formatDate. */
export function formatDay(time: Time, lang: Language, now: number): string {
  const t = createTranslator(lang);
  if (dayjs(now).isSame(time, 'day')) return t('common.time.today');
  if (dayjs(now).subtract(1, 'day').isSame(time, 'day')) return t('common.time.yesterday');
  return formatDate(time, lang, now);
}

/** "9 Jan, 6:42 am" */
export function formatDateTime(time: Time, lang: Language, now: number): string {
  return `${formatDate(time, lang, now)}, ${formatTime(time, lang)}`;
}

function getHindiDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}
