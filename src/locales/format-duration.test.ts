import { formatDuration, formatSpokenDuration } from './format-duration';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [192, '3:12'],
  [3599, '59:59'],
  [3605, '1:00:05'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [0, 'en', '0 seconds'],
  [61, 'en', '1 minute 1 second'],
  [7205, 'en', '2 hours 5 seconds'],
  [192, 'hi', '3 मिनट 12 सेकंड'],
])('speaks %d s in %s as %s', (durationSec, lang, expected) => {
  expect(formatSpokenDuration(durationSec, lang)).toBe(expected);
});
