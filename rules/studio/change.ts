import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
  type Settings,
} from '@/rules/records/types';

export interface Identified {
  id: string;
}

/** An insert has no `before`, and a delete has no `after`. */
export interface Edit<Item> {
  id: string;
  before?: Item;
  after?: Item;
}

/** The unit of saving: applied to memory and to storage whole, or not at all. */
export type Change = { [Name in CollectionName]?: readonly Edit<RecordTypes[Name]>[] } & {
  settings?: Settings;
};

export function insertRecord<Item extends Identified>(record: Item): Edit<Item> {
  return { id: record.id, after: record };
}

export function updateRecord<Item extends Identified>(
  record: Item,
  fields: Partial<NoInfer<Item>>,
): Edit<Item> {
  return { id: record.id, before: record, after: { ...record, ...fields } };
}

export function deleteRecord<Item extends Identified>(record: Item): Edit<Item> {
  return { id: record.id, before: record };
}

/** Applies `edits` in order. Updated records keep their position, and inserted ones are appended. */
export function applyEdits<Item extends Identified>(
  records: readonly Item[],
  edits: readonly Edit<Item>[] = [],
): readonly Item[] {
  if (edits.length === 0) return records;
  const recordsById = new Map<string, Item>();
  records.forEach((record) => recordsById.set(record.id, record));
  for (const { id, after } of edits) {
    if (after) recordsById.set(id, after);
    else recordsById.delete(id);
  }
  return Array.from(recordsById.values());
}

/** Returns the change that has the effect of `first` followed by `second`. */
export function mergeChanges(first: Change, second: Change): Change {
  const entries = COLLECTION_NAMES.map((name) => [name, [...(first[name] ?? []), ...(second[name] ?? [])]]);
  return { ...Object.fromEntries(entries), settings: second.settings ?? first.settings };
}

export function isEmptyChange(change: Change): boolean {
  return !change.settings && COLLECTION_NAMES.every((name) => !change[name]?.length);
}
