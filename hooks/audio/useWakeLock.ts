import { useEffect } from 'react';

import { useDevice } from '@/hooks/useDevice';

/** Keeps the screen on while `isEnabled`. */
export function useWakeLock(isEnabled: boolean): void {
  const { keepAwake } = useDevice();

  useEffect(() => {
    if (!isEnabled) return;
    const lock = keepAwake.acquireLock();
    return () => lock.release();
  }, [isEnabled, keepAwake]);
}
