import { useWindowDimensions } from 'react-native';

import { BROWSER_FONT_SCALE } from '@/constants/browserFontScale';

/** Returns the system's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * BROWSER_FONT_SCALE;
}
