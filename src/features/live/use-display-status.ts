import type { LiveStreamStatus } from '@/domain/live-stream';
import { useIsConnected } from '@/stores/connection';

export type DisplayStatus = LiveStreamStatus | 'offline';

/** Returns `offline` for a stream that waits for data without a connection, else `status`. */
export function useDisplayStatus(status: LiveStreamStatus): DisplayStatus {
  const isConnected = useIsConnected();
  const isWaiting = status === 'loading' || status === 'buffering';
  return isWaiting && !isConnected ? 'offline' : status;
}
