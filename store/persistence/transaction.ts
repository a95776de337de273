import { noop } from 'es-toolkit/function';

import type { KeyValueStorage } from '@/device/storage/types';

import {
  type Journal,
  JOURNAL_KEY,
  type Manifest,
  MANIFEST_KEY,
  parseJournal,
  parseManifest,
} from './layout';

export interface Transaction {
  /** Texts by key. The stored manifest refers to none of these keys. */
  stagedTexts: ReadonlyMap<string, string>;
  /** Keys that the stored manifest refers to and `manifest` does not. */
  supersededKeys: string[];
  manifest: Manifest;
}

/** Removes the garbage of the last transaction: its superseded pages if it committed, else its staged pages. */
export async function collectGarbage(storage: KeyValueStorage): Promise<void> {
  const journal = parseJournal(await storage.get(JOURNAL_KEY));
  if (!journal) return;

  const manifestText = await storage.get(MANIFEST_KEY);
  const manifest = parseManifest(manifestText);
  // A damaged manifest does not tell whether the transaction committed, so no page is removed.
  if (manifest || manifestText === null) {
    const garbageKeys = manifest?.revision === journal.revision ? journal.supersededKeys : journal.stagedKeys;
    for (const key of garbageKeys) await storage.remove(key);
  }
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
}
