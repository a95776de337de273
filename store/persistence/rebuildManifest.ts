import { difference, union } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { KeyValueStorage } from '@/device/storage/types';

import {
  getPageKey,
  type KeyNamespace,
  LAYOUT_VERSION,
  type Manifest,
  mapTables,
  parseKeyList,
  QUARANTINE_KEY,
  TABLE_NAMES,
} from './layout';

/** Exceeds the page count of the largest import, which bounds a run of unused keys. */
const FULL_PROBE_SIZE = 2048;
/** Enough to tell a new installation from one that lost its manifest, since low keys are reused first. */
const QUICK_PROBE_SIZE = 2;

/** Storage cannot list its keys, so they are probed in batches until a batch is empty. */
async function probeKeys(
  storage: KeyValueStorage,
  namespace: KeyNamespace,
  batchSize: number,
): Promise<string[]> {
  const foundKeys: string[] = [];
  for (let firstIndex = 0; ; firstIndex += batchSize) {
    const keys = range(firstIndex, firstIndex + batchSize).map((index) => getPageKey(namespace, index));
    const results = await Promise.allSettled(keys.map((key) => storage.get(key)));
    const presentKeys = keys.filter(
      (_, index) => results[index].status === 'rejected' || results[index].value !== null,
    );
    if (presentKeys.length === 0) return foundKeys;
    foundKeys.push(...presentKeys);
    if (results.every((result) => result.status === 'rejected')) {
      throw new Error(`storage.get rejected every key from "${keys[0]}"`);
    }
  }
}

export function createEmptyManifest(currency: string): Manifest {
  return {
    version: LAYOUT_VERSION,
    revision: 0,
    currency,
    pageKeys: mapTables(() => []),
    quarantinedKeys: [],
    damagedParts: [],
  };
}

export async function hasStoredPages(storage: KeyValueStorage): Promise<boolean> {
  const keys = await Promise.all(TABLE_NAMES.map((name) => probeKeys(storage, name, QUICK_PROBE_SIZE)));
  return keys.flat().length > 0;
}

/** Builds a manifest from the pages that exist, to replace a damaged or missing one. */
export async function rebuildManifest(storage: KeyValueStorage, currency: string): Promise<Manifest> {
  const manifest = createEmptyManifest(currency);
  manifest.quarantinedKeys = union(
    parseKeyList(await storage.get(QUARANTINE_KEY)),
    await probeKeys(storage, 'manifest', QUICK_PROBE_SIZE),
  );
  for (const name of TABLE_NAMES) {
    manifest.pageKeys[name] = difference(
      await probeKeys(storage, name, FULL_PROBE_SIZE),
      manifest.quarantinedKeys,
    );
  }
  return manifest;
}
