export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const CELL_RADIUS = 10;
export const BUTTON_HEIGHT = 50;
export const MIN_TARGET_SIZE = 44;
/** Keeps one readable column on a tablet. */
export const MAX_CONTENT_WIDTH = 600;
