import { difference } from 'es-toolkit/array';

import type { KeyValueStorage } from '@/device/storage/types';
import type { Settings, Snapshot } from '@/rules/records/types';
import { type Change, type Edit, type Identified, insertRecord, mergeChanges } from '@/rules/studio/change';

import {
  getPageKey,
  type KeyNamespace,
  type Manifest,
  mapTables,
  SETTINGS_ID,
  TABLE_NAMES,
  type TableName,
} from './layout';
import type { PageRewrite, Table } from './table';
import { commitTransaction } from './transaction';

/** What loading changed in memory and storage does not reflect yet. It is committed with the next save. */
export interface Repair {
  change: Change;
  damagedManifestText?: string;
}

export interface QuarantinedText {
  key: string;
  /** Null if the key still cannot be read. */
  text: string | null;
}

type TableRewrite = PageRewrite & { name: TableName };

function toSettingsRecord(settings: Settings): Identified {
  return { id: SETTINGS_ID, ...settings };
}

function listTableEdits(change: Change, name: TableName): readonly Edit<Identified>[] {
  if (name !== 'settings') return change[name] ?? [];
  return change.settings ? [insertRecord(toSettingsRecord(change.settings))] : [];
}

/** Returns a function that yields the lowest-numbered keys that `manifest` does not refer to. */
function createKeyAllocator(manifest: Manifest): (namespace: KeyNamespace) => string {
  const usedKeys = new Set([...Object.values(manifest.pageKeys).flat(), ...manifest.quarantinedKeys]);
  const nextIndexes = new Map<KeyNamespace, number>();
  return (namespace) => {
    let index = nextIndexes.get(namespace) ?? 0;
    while (usedKeys.has(getPageKey(namespace, index))) index++;
    nextIndexes.set(namespace, index + 1);
    return getPageKey(namespace, index);
  };
}

/** Saves changes atomically. Calls must not overlap, and a rejected call leaves the stored records unchanged. */
export class Repository {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tables: Record<TableName, Table>,
    private manifest: Manifest,
    private repair: Repair | undefined,
  ) {}

  async saveChange(requestedChange: Change): Promise<void> {
    const change = this.repair ? mergeChanges(this.repair.change, requestedChange) : requestedChange;
    const currency = change.settings?.currency ?? this.manifest.currency;
    const rewrites = this.planRewrites((table, name) => table.planEdits(listTableEdits(change, name)));
    const isManifestCurrent = !this.repair && currency === this.manifest.currency;

    if (isManifestCurrent && rewrites.length === 0) return;
    if (isManifestCurrent && rewrites.length === 1) {
      const [{ name, oldPage, contents }] = rewrites;
      if (oldPage && contents.length === 1) {
        // A single `set` is atomic, so a change within one page needs no transaction.
        await this.storage.set(oldPage.key, contents[0].text);
        this.tables[name].updatePage(oldPage, contents[0].records);
        return;
      }
    }
    await this.commitRewrites(rewrites, currency);
  }

  /** Replaces every record. Quarantined keys are kept. */
  async saveSnapshot(snapshot: Snapshot): Promise<void> {
    const rewrites = this.planRewrites((table, name) =>
      table.planReplacement(name === 'settings' ? [toSettingsRecord(snapshot.settings)] : snapshot[name]),
    );
    await this.commitRewrites(rewrites, snapshot.settings.currency);
  }

  listDamagedParts(): KeyNamespace[] {
    return this.manifest.damagedParts;
  }

  async clearDamagedParts(): Promise<void> {
    this.manifest = { ...this.manifest, damagedParts: [] };
    this.repair ??= { change: {} };
    await this.saveChange({});
  }

  hasQuarantine(): boolean {
    return this.manifest.quarantinedKeys.length > 0 || this.repair?.damagedManifestText !== undefined;
  }

  readQuarantine(): Promise<QuarantinedText[]> {
    return Promise.all(
      this.manifest.quarantinedKeys.map(async (key) => ({
        key,
        text: await this.storage.get(key).catch(() => null),
      })),
    );
  }

  private planRewrites(planTable: (table: Table, name: TableName) => PageRewrite[]): TableRewrite[] {
    return TABLE_NAMES.flatMap((name) =>
      planTable(this.tables[name], name).map((rewrite) => ({ name, ...rewrite })),
    );
  }

  private async commitRewrites(rewrites: TableRewrite[], currency: string): Promise<void> {
    const allocateKey = createKeyAllocator(this.manifest);
    const newPages = rewrites.flatMap(({ name, contents }) =>
      contents.map((content) => ({ name, key: allocateKey(name), ...content })),
    );
    const stagedTexts = new Map(newPages.map(({ key, text }) => [key, text]));
    const supersededKeys = rewrites.flatMap(({ oldPage }) => oldPage?.key ?? []);

    const quarantinedKeys = [...this.manifest.quarantinedKeys];
    if (this.repair?.damagedManifestText !== undefined) {
      const key = allocateKey('manifest');
      stagedTexts.set(key, this.repair.damagedManifestText);
      quarantinedKeys.push(key);
    }

    const pageKeys = mapTables((name) => [
      ...difference(this.manifest.pageKeys[name], supersededKeys),
      ...newPages.filter((page) => page.name === name).map((page) => page.key),
    ]);
    const manifest = {
      ...this.manifest,
      revision: this.manifest.revision + 1,
      currency,
      pageKeys,
      quarantinedKeys,
    };
    await commitTransaction(this.storage, { stagedTexts, supersededKeys, manifest });

    for (const { name, oldPage } of rewrites) if (oldPage) this.tables[name].removePage(oldPage);
    for (const { name, key, records } of newPages) this.tables[name].addPage({ key, records });
    this.manifest = manifest;
    this.repair = undefined;
  }
}
