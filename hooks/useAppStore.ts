import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Day, Moment } from '@/rules/calendar/types';
import type { Settings } from '@/rules/records/types';
import type { Studio } from '@/rules/studio/studio';
import type { Actions, AppState, AppStore } from '@/store/types';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore<Value>(selector: (state: AppState) => Value): Value {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext provider');
  return useStore(store, selector);
}

export function useActions(): Actions {
  return useAppStore((state) => state.actions);
}

export function useStudio(): Studio {
  return useAppStore((state) => state.studio);
}

export function useSettings(): Settings {
  return useAppStore((state) => state.studio.settings);
}

export function useToday(): Day {
  return useAppStore((state) => state.now.day);
}

/** Re-renders once a minute. Prefer `useToday` where the time of day is irrelevant. */
export function useNow(): Moment {
  return useAppStore((state) => state.now);
}
