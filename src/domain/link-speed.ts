export type Transfer = { byteCount: number; durationMs: number };
export type LinkSpeed = 'slow' | 'fast' | 'unknown';

/** A link is slow when 100 KB takes more than 3 s. */
const REFERENCE_BYTE_COUNT = 100_000;
const REFERENCE_DURATION_MS = 3_000;

/** The duration of a transfer below this size is mostly latency, so it never shows a slow link. */
const MINIMUM_SLOW_BYTE_COUNT = 8_000;

/** Latency does not shrink with size. This allowance falls to 0 at REFERENCE_BYTE_COUNT. */
const LATENCY_ALLOWANCE_MS = 1_500;

/** Less than one round trip on 2G. */
const IMMEDIATE_DURATION_MS = 300;

export function classifyTransfer({ byteCount, durationMs }: Transfer): LinkSpeed {
  const sizeRatio = byteCount / REFERENCE_BYTE_COUNT;
  const referenceMs = REFERENCE_DURATION_MS * sizeRatio;
  if (durationMs <= Math.max(referenceMs, IMMEDIATE_DURATION_MS)) return 'fast';

  const allowanceMs = LATENCY_ALLOWANCE_MS * Math.max(0, 1 - sizeRatio);
  const isSlow = byteCount >= MINIMUM_SLOW_BYTE_COUNT && durationMs > referenceMs + allowanceMs;
  return isSlow ? 'slow' : 'unknown';
}
