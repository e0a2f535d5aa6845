import { useWindowDimensions } from 'react-native';

/** Above this system text scale, a long word no longer fits beside a thumbnail on 320 dp. */
const MAXIMUM_COMPACT_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAXIMUM_COMPACT_FONT_SCALE;
}
