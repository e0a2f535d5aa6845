import { useWindowDimensions } from 'react-native';

import { MAXIMUM_PAGE_WIDTH, PAGE_MARGIN } from '@/theme/metrics';

/** Returns the width of the page column, and of its content inside the margins. */
export function usePageWidth(): { pageWidth: number; contentWidth: number } {
  const pageWidth = Math.min(useWindowDimensions().width, MAXIMUM_PAGE_WIDTH);
  return { pageWidth, contentWidth: pageWidth - 2 * PAGE_MARGIN };
}
