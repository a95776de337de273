const DEFAULT_ROOT_FONT_SIZE = 16;

/** The browser's font size setting, which react-native-web ignores. */
export const BROWSER_FONT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
