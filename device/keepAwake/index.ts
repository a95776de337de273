import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './types';

let lockCount = 0;

/** Android rejects without a current activity, and a browser when the page is hidden or saving power. */
function ignoreRejection(): void {}

export const keepAwake: KeepAwake = {
  acquireLock() {
    const tag = `lock-${++lockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreRejection);
    return {
      release() {
        // In a browser, deactivating a tag that is still activating would leave its lock held.
        activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRejection);
      },
    };
  },
};
