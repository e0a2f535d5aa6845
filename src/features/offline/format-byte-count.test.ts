import { formatByteCount } from './format-byte-count';

it.each([
  [1, '1 KB'],
  [480_000, '480 KB'],
  [999_600, '1.0 MB'],
  [3_140_000, '3.1 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
