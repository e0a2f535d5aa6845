import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/services';

/**
 * Calls `onDismiss` when `message` has been shown for `defaultDurationMs`, or for longer if the
 * accessibility settings require it. Another `message` restarts the timer.
 */
export function useDismissTimer(
  message: object | null | undefined,
  defaultDurationMs: number,
  onDismiss: () => void,
): void {
  const { accessibility } = useServices();
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!message) return;
    const pendingTimer = accessibility
      .getDisplayDuration(defaultDurationMs)
      .then((durationMs) => setTimeout(() => handleTimeout(), durationMs));
    return () => void pendingTimer.then(clearTimeout);
  }, [accessibility, defaultDurationMs, message]);
}
