export const GAP = 10;
export const RADIUS = 10;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
/** Content stops growing here on tablets and desktops. */
export const MAX_WIDTH = 640;
export const PRESSED = {opacity: 0.6};
