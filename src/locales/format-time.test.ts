import { DAY_MS, MINUTE_MS, NOW } from '@/dev/testing/factories';

import { formatDateTime, formatDay, formatTimeAgo } from './format-time';

it.each([
  [-5, 'en', 'just now'],
  [0.9, 'en', 'just now'],
  [1, 'en', '1 minute ago'],
  [59, 'en', '59 minutes ago'],
  [119, 'en', '1 hour ago'],
  [47 * 60, 'en', '1 day ago'],
  [14 * 24 * 60, 'en', '14 days ago'],
  [8, 'hi', '8 मिनट पहले'],
  [180, 'hi', '3 घंटे पहले'],
])('formats an age of %d minutes in %s as "%s"', (minuteCount, lang, expected) => {
  expect(formatTimeAgo(NOW - minuteCount * MINUTE_MS, lang, NOW)).toBe(expected);
});

it.each([
  ['2027-01-09T01:12:00Z', 'en', '9 Jan, 6:42 am'],
  ['2026-12-02T09:00:00Z', 'en', '2 Dec 2026, 2:30 pm'],
  ['2027-01-09T04:03:00Z', 'hi', '9 जनवरी, सुबह 9:33'],
  ['2027-01-08T12:30:00Z', 'hi', '8 जनवरी, शाम 6:00'],
])('formats %s in %s as "%s"', (time, lang, expected) => {
  expect(formatDateTime(time, lang, NOW)).toBe(expected);
});

it.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [2, '7 Jan'],
])('names the day %i days ago "%s"', (dayCount, expected) => {
  expect(formatDay(NOW - dayCount * DAY_MS, 'en', NOW)).toBe(expected);
});
