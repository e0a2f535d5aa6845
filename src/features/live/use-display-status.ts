import { isLiveStreamActive, type LiveStreamStatus } from '@/domain/live-stream';
import { useConnection } from '@/stores/connection';

export type DisplayStatus = LiveStreamStatus | 'offline';

/** Returns `offline` for an active stream without a connection, and otherwise `status`. */
export function useDisplayStatus(status: LiveStreamStatus): DisplayStatus {
  const isConnected = useConnection((connection) => connection.isConnected);
  return isLiveStreamActive(status) && !isConnected ? 'offline' : status;
}
