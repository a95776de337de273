import type { KeepAwake, WakeLock } from '@/device/keepAwake/types';

export interface FakeKeepAwake extends KeepAwake {
  isLocked(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<WakeLock>();
  return {
    acquireLock() {
      const lock: WakeLock = { release: () => void locks.delete(lock) };
      locks.add(lock);
      return lock;
    },
    isLocked: () => locks.size > 0,
  };
}
