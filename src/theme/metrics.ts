export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The half steps below those of `SPACING`, for dense rows, tiles and badges. */
export const TIGHT_SPACING = { xs: 2, sm: 6, md: 10 } as const;

export const RADIUS = { sm: 12, md: 16, lg: 22, full: 999 } as const;

export const ICON_SIZE = { sm: 14, md: 18, lg: 22, xl: 48 } as const;

export const BORDER_WIDTH = 1;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 56;

export const TRANSITION_DURATION_MS = 200;
