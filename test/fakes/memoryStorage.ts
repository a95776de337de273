import type { KeyValueStorage } from '@/device/storage/types';
import type { Snapshot } from '@/rules/records/types';
import { loadStudio } from '@/store/persistence/loadStudio';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** The number of `set` and `remove` calls so far, failed ones included. */
  writeCount: number;
  /** `writeIndex` is the value of `writeCount` before the call. */
  shouldFailWrite: (writeIndex: number) => boolean;
  shouldFailRead: (key: string) => boolean;
}

export function createMemoryStorage(initialEntries: Iterable<[string, string]> = []): MemoryStorage {
  function beginWrite(key: string): void {
    if (storage.shouldFailWrite(storage.writeCount++))
      throw new Error(`Injected write failure for key "${key}"`);
  }

  const storage: MemoryStorage = {
    entries: new Map(initialEntries),
    writeCount: 0,
    shouldFailWrite: () => false,
    shouldFailRead: () => false,
    async get(key) {
      if (storage.shouldFailRead(key)) throw new Error(`Injected read failure for key "${key}"`);
      return storage.entries.get(key) ?? null;
    },
    async set(key, value) {
      beginWrite(key);
      storage.entries.set(key, value);
    },
    async remove(key) {
      beginWrite(key);
      storage.entries.delete(key);
    },
  };
  return storage;
}

/** Creates a storage that holds `snapshot` in the app's stored layout. */
export async function createSeededStorage(snapshot: Snapshot): Promise<MemoryStorage> {
  const storage = createMemoryStorage();
  const { repository } = await loadStudio(storage, { defaultCurrency: snapshot.settings.currency });
  await repository.saveSnapshot(snapshot);
  return createMemoryStorage(storage.entries);
}
