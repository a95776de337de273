import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit/function';
import { Platform } from 'react-native';

import type { KeyValueStorage } from './types';

/** iOS keeps shorter values in its index, and moves a shrinking value there in two steps that a crash can split. */
const MIN_VALUE_LENGTH = Platform.OS === 'ios' ? 1025 : 0;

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
  return value?.trimEnd() ?? null;
}

function writePadded(key: string, value: string): Promise<void> {
  return AsyncStorage.setItem(key, value.padEnd(MIN_VALUE_LENGTH));
}

/** iOS keeps a rejected value in its cache and returns it from later reads, so the previous one is put back. */
async function setValue(key: string, value: string): Promise<void> {
  const previousValue = await getValue(key);
  try {
    await writePadded(key, value);
  } catch (error) {
    const rollback = previousValue === null ? AsyncStorage.removeItem(key) : writePadded(key, previousValue);
    await rollback.catch(noop);
    throw error;
  }
}

export const asyncStorage: KeyValueStorage = {
  get: getValue,
  set: setValue,
  remove: (key) => AsyncStorage.removeItem(key),
};
