import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 30_000;

/**
 * Calls `poll` now, on each return to the foreground and every POLL_INTERVAL_MS while the app is
 * there. Returns the stop function.
 */
export function startForegroundPolling(poll: () => Promise<void>): () => void {
  function pollIfActive(): void {
    // The next poll is the retry of a failed one.
    if (AppState.currentState === 'active') poll().catch(() => undefined);
  }

  pollIfActive();
  const timer = setInterval(pollIfActive, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', pollIfActive);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}
