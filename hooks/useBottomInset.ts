import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe-area inset, or 0 inside a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTab ? 0 : bottom;
}
