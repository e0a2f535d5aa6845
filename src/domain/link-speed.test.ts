import { classifyTransfer } from './link-speed';

it.each([
  [100_000, 3_000, 'fast'],
  [100_000, 3_001, 'slow'],
  [200_000, 5_000, 'fast'],
  [20_000, 4_000, 'slow'],
  [20_000, 1_200, 'unknown'],
  [3_000, 80, 'fast'],
  [3_000, 4_000, 'unknown'],
])('classifies %i bytes in %i ms as %s', (byteCount, durationMs, expected) => {
  expect(classifyTransfer({ byteCount, durationMs })).toBe(expected);
});
