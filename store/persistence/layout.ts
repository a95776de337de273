/** The stored layout. docs/storage.md describes it; changing it requires a new version and a migration. */
import * as v from 'valibot';

import { COLLECTION_NAMES, type CollectionName } from '@/rules/records/types';

export const LAYOUT_VERSION = 1;
export const MANIFEST_KEY = 'ledgerline:manifest';
export const JOURNAL_KEY = 'ledgerline:journal';
/** A copy of the manifest's `quarantinedKeys`, read only to rebuild a lost manifest. */
export const QUARANTINE_KEY = 'ledgerline:quarantine';

/** The settings are stored as a table with one record. */
export type TableName = CollectionName | 'settings';
export const TABLE_NAMES: readonly TableName[] = [...COLLECTION_NAMES, 'settings'];
export const SETTINGS_ID = 'settings';

/** The "manifest" namespace holds quarantined copies of a damaged manifest. */
export type KeyNamespace = TableName | 'manifest';

export function getPageKey(namespace: KeyNamespace, index: number): string {
  return `ledgerline:${namespace}:${index}`;
}

export function mapTables<Value>(getValue: (name: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, getValue(name)])) as Record<TableName, Value>;
}

const keysSchema = v.array(v.string());

const manifestSchema = v.object({
  version: v.literal(LAYOUT_VERSION),
  /** Incremented by every transaction. */
  revision: v.number(),
  /** The unit of the stored amounts. Duplicated from the settings, so that it survives damage to them. */
  currency: v.string(),
  pageKeys: v.object(mapTables(() => keysSchema)),
  /** Keys that are never loaded, overwritten or removed. */
  quarantinedKeys: keysSchema,
  /** Where damage was found. Kept until the user dismisses the notice. */
  damagedParts: v.array(v.picklist([...TABLE_NAMES, 'manifest'])),
});
export type Manifest = v.InferOutput<typeof manifestSchema>;

const journalSchema = v.object({ revision: v.number(), stagedKeys: keysSchema, supersededKeys: keysSchema });
export type Journal = v.InferOutput<typeof journalSchema>;

function parseJson<Value>(schema: v.GenericSchema<unknown, Value>, text: string | null): Value | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}

export function parseManifest(text: string | null): Manifest | undefined {
  return parseJson(manifestSchema, text);
}

export function parseJournal(text: string | null): Journal | undefined {
  return parseJson(journalSchema, text);
}

export function parseKeyList(text: string | null): string[] {
  return parseJson(keysSchema, text) ?? [];
}

export function isNewerLayout(manifestText: string | null): boolean {
  const header = parseJson(v.object({ version: v.number() }), manifestText);
  return header !== undefined && header.version > LAYOUT_VERSION;
}
