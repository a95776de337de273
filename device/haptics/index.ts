import { noop } from 'es-toolkit/function';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './types';

export const haptics: Haptics = {
  playSelection() {
    // On Android, selectionAsync needs the VIBRATE permission and performAndroidHapticsAsync does not.
    const feedback =
      Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : selectionAsync();
    feedback.catch(noop);
  },
};
