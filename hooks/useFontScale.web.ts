const DEFAULT_ROOT_FONT_SIZE = 16;

const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

/** react-native-web always reports a font scale of 1, so the browser's font size setting is read instead. */
export function useFontScale(): number {
  return fontScale;
}
