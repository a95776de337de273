import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** Tells whether the window, measured at the default text size, is narrower than `minWidth`. */
export function useIsCompact(minWidth = 300): boolean {
  return useWindowDimensions().width / useFontScale() < minWidth;
}
