/** "480 KB" or "3.1 MB", in the decimal units of the Android and iOS storage settings. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1_000);
  return kilobytes < 1_000 ? `${kilobytes} KB` : `${(kilobytes / 1_000).toFixed(1)} MB`;
}
