import { formatViewCount } from './format-view-count';

it.each([
  [1, 'en', '1 view'],
  [999, 'en', '999 views'],
  [1_000, 'en', '1K views'],
  [99_999, 'en', '99K views'],
  [100_000, 'en', '1 lakh views'],
  [129_000, 'en', '1.2 lakh views'],
  [9_999_999, 'en', '99 lakh views'],
  [23_000_000, 'en', '2.3 crore views'],
  [4_500, 'hi', '4.5 हज़ार बार देखा गया'],
  [120_000, 'hi', '1.2 लाख बार देखा गया'],
])('formats %d in %s as %s', (viewCount, lang, expected) => {
  expect(formatViewCount(viewCount, lang)).toBe(expected);
});
