import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit/function';

import type { KeyValueStorage } from './types';

/** After a failed read, iOS reports the key as absent until the app restarts. */
const unreadableKeys = new Set<string>();

/** Keys are read one at a time: on Android, one unreadable row fails a whole `multiGet`. */
async function getValue(key: string): Promise<string | null> {
  const value = await AsyncStorage.getItem(key).catch((error: unknown) => {
    unreadableKeys.add(key);
    throw error;
  });
  if (value !== null) unreadableKeys.delete(key);
  if (unreadableKeys.has(key)) throw new Error(`Key "${key}" is reported absent after a failed read`);
  return value;
}

/** iOS keeps a rejected value in its cache and returns it from later reads, so the previous one is put back. */
async function setValue(key: string, value: string): Promise<void> {
  const previousValue = await getValue(key);
  try {
    await AsyncStorage.setItem(key, value);
  } catch (error) {
    const rollback =
      previousValue === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, previousValue);
    await rollback.catch(noop);
    throw error;
  }
}

export const asyncStorage: KeyValueStorage = {
  get: getValue,
  set: setValue,
  remove: (key) => AsyncStorage.removeItem(key),
};
