import { AccessibilityInfo } from 'react-native';

export type AccessibilityService = {
  /** Has the screen reader speak `message`. */
  announceMessage: (message: string) => void;
  /** Returns how long a message that disappears by itself must stay for this reader. */
  getDisplayDuration: (defaultDurationMs: number) => Promise<number>;
};

/** A screen reader first speaks the message, and its user then has to find the button. */
const SCREEN_READER_DURATION_FACTOR = 3;

export const deviceAccessibility: AccessibilityService = {
  // Without `queue`, VoiceOver cuts the message off to repeat the label of the pressed control.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  async getDisplayDuration(defaultDurationMs) {
    const isScreenReaderOn = await AccessibilityInfo.isScreenReaderEnabled();
    // This applies Android's "Time to take action" setting, and returns its argument on iOS.
    return AccessibilityInfo.getRecommendedTimeoutMillis(
      isScreenReaderOn ? defaultDurationMs * SCREEN_READER_DURATION_FACTOR : defaultDurationMs,
    );
  },
};
