/** A phone scales text by itself. */
export const BROWSER_FONT_SCALE: number = 1;
