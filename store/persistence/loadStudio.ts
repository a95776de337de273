import { union } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { omit } from 'es-toolkit/object';

import type { KeyValueStorage } from '@/device/storage/types';
import { DEFAULT_SETTINGS } from '@/rules/records/settings';
import type { Settings, Snapshot } from '@/rules/records/types';
import type { Identified } from '@/rules/studio/change';
import { applyChange, type Studio, toStudio } from '@/rules/studio/studio';

import {
  isNewerLayout,
  type KeyNamespace,
  type Manifest,
  MANIFEST_KEY,
  mapTables,
  parseManifest,
  TABLE_NAMES,
  type TableName,
} from './layout';
import { parsePage } from './parsePage';
import { createEmptyManifest, hasStoredPages, rebuildManifest } from './rebuildManifest';
import { Repository } from './repository';
import { listTablesWithOrphans, type Salvage, salvagePages } from './salvage';
import { type Page, Table } from './table';
import { collectGarbage } from './transaction';

export class NewerLayoutError extends Error {}
export class UnreadablePageError extends Error {}

export interface LoadOptions {
  defaultCurrency: string;
  /** Quarantine a page whose read fails, instead of throwing `UnreadablePageError`. */
  skipUnreadablePages?: boolean;
}

export interface LoadedStudio {
  studio: Studio;
  repository: Repository;
}

interface ManifestRead {
  manifest: Manifest;
  isRebuilt: boolean;
  damagedManifestText?: string;
}

interface PagesRead {
  pages: Record<TableName, Page[]>;
  damagedKeys: string[];
  damagedTables: Set<TableName>;
}

async function readManifest(storage: KeyValueStorage, defaultCurrency: string): Promise<ManifestRead> {
  const text = await storage.get(MANIFEST_KEY);
  if (isNewerLayout(text)) throw new NewerLayoutError(`"${MANIFEST_KEY}" has a newer layout version`);

  const manifest = parseManifest(text);
  if (manifest) {
    await collectGarbage(storage).catch(noop);
    return { manifest, isRebuilt: false };
  }

  // Without a manifest, pages are found by probing, so uncommitted ones must be gone first.
  await collectGarbage(storage);
  if (text === null && !(await hasStoredPages(storage))) {
    return { manifest: createEmptyManifest(defaultCurrency), isRebuilt: false };
  }
  return {
    manifest: await rebuildManifest(storage, defaultCurrency),
    isRebuilt: true,
    damagedManifestText: text ?? undefined,
  };
}

async function readPages(
  storage: KeyValueStorage,
  manifest: Manifest,
  options: LoadOptions,
): Promise<PagesRead> {
  const entries = TABLE_NAMES.flatMap((name) => manifest.pageKeys[name].map((key) => ({ name, key })));
  const results = await Promise.allSettled(entries.map(({ key }) => storage.get(key)));

  const read: PagesRead = { pages: mapTables(() => []), damagedKeys: [], damagedTables: new Set() };
  entries.forEach(({ name, key }, index) => {
    const result = results[index];
    if (result.status === 'rejected' && !options.skipUnreadablePages) {
      throw new UnreadablePageError(`storage.get("${key}") failed`, { cause: result.reason });
    }
    const text = result.status === 'fulfilled' ? result.value : null;
    const records = text === null ? undefined : parsePage(name, text);
    if (records) {
      read.pages[name].push({ key, records });
    } else {
      read.damagedKeys.push(key);
      read.damagedTables.add(name);
    }
  });
  return read;
}

function findStoredSettings(table: Table): Settings | undefined {
  const [record] = table.listRecords() as (Settings & Identified)[];
  return record && { ...DEFAULT_SETTINGS, ...omit(record, ['id']) };
}

/** Reads every page. Damage is repaired in memory, and the repair is committed with the first save. */
export async function loadStudio(storage: KeyValueStorage, options: LoadOptions): Promise<LoadedStudio> {
  const { manifest, isRebuilt, damagedManifestText } = await readManifest(storage, options.defaultCurrency);
  const { pages, damagedKeys, damagedTables } = await readPages(storage, manifest, options);

  const damagedParts: KeyNamespace[] = isRebuilt ? [...damagedTables, 'manifest'] : [...damagedTables];
  if (damagedParts.length === 0) damagedParts.push(...listTablesWithOrphans(pages));
  const isDamaged = damagedParts.length > 0;
  const salvage: Salvage = isDamaged
    ? salvagePages(pages)
    : { intactPages: pages, rejectedKeys: [], change: {} };

  const tables = mapTables((name) => new Table(salvage.intactPages[name]));
  // If the settings were lost, amounts may have been hidden, so they start hidden.
  const fallbackSettings = { ...DEFAULT_SETTINGS, currency: manifest.currency, hideAmounts: isDamaged };
  const storedSettings = findStoredSettings(tables.settings);
  const settings = storedSettings ?? fallbackSettings;

  const repairedManifest: Manifest = {
    ...manifest,
    pageKeys: mapTables((name) => tables[name].pages.map((page) => page.key)),
    quarantinedKeys: [...manifest.quarantinedKeys, ...damagedKeys, ...salvage.rejectedKeys],
    damagedParts: union(manifest.damagedParts, damagedParts),
  };
  const needsRepair = isDamaged || !storedSettings;
  const repair = needsRepair ? { change: { ...salvage.change, settings }, damagedManifestText } : undefined;

  const records: Record<TableName, unknown> = mapTables((name) => tables[name].listRecords());
  return {
    studio: applyChange(toStudio({ ...records, settings } as Snapshot), salvage.change),
    repository: new Repository(storage, tables, repairedManifest, repair),
  };
}
