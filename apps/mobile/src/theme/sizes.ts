/** In points. */
export const MIN_TOUCH_SIZE = 48;
export const MIN_ROW_HEIGHT = 56;

/** Display text starts at twice the body size. Scaled further, single words would not fit. */
export const MAX_DISPLAY_TEXT_SCALE = 1.3;
