export const SPACING = { xs: 4, sm: 10, md: 20, lg: 32, xl: 44 } as const;

export const RADII = { sm: 14, md: 20, lg: 24, round: 999 } as const;

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

/** The widest that a screen's content gets: `text` for one column, `wide` for grids and side-by-side layouts. */
export const MAX_CONTENT_WIDTHS = { text: 680, wide: 1120 } as const;

export const MOTION_DURATION_MS = 180;

/** The width of a still or a video over its height. */
export const MEDIA_ASPECT_RATIO = 4 / 3;
