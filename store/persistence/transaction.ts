import { noop } from 'es-toolkit/function';

import type { KeyValueStorage } from '@/device/storage/types';

import {
  type Journal,
  JOURNAL_KEY,
  type Manifest,
  MANIFEST_KEY,
  parseJournal,
  parseManifest,
  QUARANTINE_KEY,
} from './layout';

export interface Transaction {
  /** Texts by key. The stored manifest refers to none of these keys. */
  stagedTexts: ReadonlyMap<string, string>;
  /** Keys that the stored manifest refers to and `manifest` does not. */
  supersededKeys: string[];
  manifest: Manifest;
}

async function hasCommitted(storage: KeyValueStorage, journal: Journal): Promise<boolean> {
  const manifest = parseManifest(await storage.get(MANIFEST_KEY));
  if (manifest) return manifest.revision === journal.revision;
  // Without a manifest, the old state is whole unless the removal of its pages has begun.
  const supersededTexts = await Promise.all(journal.supersededKeys.map((key) => storage.get(key)));
  return supersededTexts.includes(null);
}

/** Removes the garbage of the last transaction: its superseded pages if it committed, else its staged pages. */
export async function collectGarbage(storage: KeyValueStorage): Promise<void> {
  const journal = parseJournal(await storage.get(JOURNAL_KEY));
  if (!journal) return;
  const garbageKeys = (await hasCommitted(storage, journal)) ? journal.supersededKeys : journal.stagedKeys;
  for (const key of garbageKeys) await storage.remove(key);
  await storage.remove(JOURNAL_KEY);
}

/** Writes several pages atomically, by copy-on-write. The manifest write is the commit point. */
export async function commitTransaction(storage: KeyValueStorage, transaction: Transaction): Promise<void> {
  const { stagedTexts, supersededKeys, manifest } = transaction;
  const journal: Journal = {
    revision: manifest.revision,
    stagedKeys: [...stagedTexts.keys()],
    supersededKeys,
  };

  await collectGarbage(storage);
  try {
    await storage.set(JOURNAL_KEY, JSON.stringify(journal));
    for (const [key, text] of stagedTexts) await storage.set(key, text);
    await storage.set(MANIFEST_KEY, JSON.stringify(manifest));
  } finally {
    // The outcome is already decided. If collection fails, the journal remains for the next attempt.
    await collectGarbage(storage).catch(noop);
  }
  if (manifest.quarantinedKeys.length > 0) {
    await storage.set(QUARANTINE_KEY, JSON.stringify(manifest.quarantinedKeys)).catch(noop);
  }
}
