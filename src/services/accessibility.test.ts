import { AccessibilityInfo } from 'react-native';

import { deviceAccessibility } from './accessibility';

it('queues an announcement behind the current speech', () => {
  deviceAccessibility.announceMessage('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

it.each([
  ['no accessibility setting', false, 0, 8_000],
  ['a screen reader', true, 0, 24_000],
  ['a system timeout of 60 s', false, 60_000, 60_000],
])('derives the display duration from %s', async (_, isScreenReaderOn, systemMs, expectedMs) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderOn);
  AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementation(async (durationMs) =>
    Math.max(durationMs, systemMs),
  );

  expect(await deviceAccessibility.getDisplayDuration(8_000)).toBe(expectedMs);
});
