import { recordImageTransfer } from './connection';

export type TransferMeter = {
  /** `loadedByteCount` is the number of bytes of this image that have arrived so far. */
  recordProgress: (loadedByteCount: number) => void;
  recordCompletion: () => void;
};

/** The bytes of all images since launch. */
let totalByteCount = 0;

/**
 * Measures the link during one image download. The images of a list queue for the link and share
 * it, so the bytes of every image that arrive in that time are counted.
 */
export function startTransferMeter(): TransferMeter {
  const startedAt = Date.now();
  const initialTotalByteCount = totalByteCount;
  let ownByteCount = 0;
  return {
    recordProgress(loadedByteCount) {
      // A download that the system has restarted counts from 0 again.
      totalByteCount += Math.max(0, loadedByteCount - ownByteCount);
      ownByteCount = loadedByteCount;
    },
    recordCompletion() {
      if (ownByteCount === 0) return;
      recordImageTransfer({
        byteCount: totalByteCount - initialTotalByteCount,
        durationMs: Date.now() - startedAt,
      });
    },
  };
}
