import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActions, useNow } from './useAppStore';
import { useDevice } from './useDevice';
import { useIsAppActive } from './useIsAppActive';

const MINUTE_MS = 60_000;

/** Keeps the store's clock current: on every minute boundary, midnight included, and on return to the foreground. */
export function useClockSync(): void {
  const { syncClock, resumeApp } = useActions();
  const { readClock } = useDevice();
  const isAppActive = useIsAppActive();
  const now = useNow();

  // Each sync replaces `now`, which schedules the next one.
  useEffect(() => {
    if (!isAppActive) return;
    const timer = setTimeout(syncClock, MINUTE_MS - (readClock().getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [isAppActive, now, readClock, syncClock]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resumeApp();
    });
    return () => subscription.remove();
  }, [resumeApp]);
}
