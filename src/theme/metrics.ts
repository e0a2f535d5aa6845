export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 4, card: 10, sheet: 16, pill: 999 } as const;

export const PAGE_MARGIN = spacing.lg;
export const MAXIMUM_PAGE_WIDTH = 700;
export const TAB_BAR_HEIGHT = 58;
export const TOP_BAR_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 48;
export const IMAGE_ASPECT_RATIO = 16 / 9;

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.22)';

/** Centres a view and limits it to a readable width on tablets. */
export const pageColumn = {
  width: '100%',
  maxWidth: MAXIMUM_PAGE_WIDTH,
  marginHorizontal: 'auto',
} as const;
