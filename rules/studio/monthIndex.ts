import { weakMapMemoize } from 'reselect';

import type { Month } from '@/rules/calendar/types';

import { applyEdits, deleteRecord, type Edit, insertRecord } from './change';
import { groupBy } from './groupBy';

interface StudentRecord {
  id: string;
  studentId: string;
}

/**
 * Records partitioned by month. An edit replaces only the arrays of the months that it touches, so
 * results memoized on the other arrays stay valid.
 */
export type MonthIndex<Item> = ReadonlyMap<Month, readonly Item[]>;

/** Shared, so that an empty month is a stable memoization key. */
const NO_RECORDS: readonly never[] = [];

export function getMonthRecords<Item>(index: MonthIndex<Item>, month: Month): readonly Item[] {
  return index.get(month) ?? NO_RECORDS;
}

export const groupByStudent = weakMapMemoize(
  <Item extends StudentRecord>(records: readonly Item[]): ReadonlyMap<string, readonly Item[]> =>
    groupBy(records, (record) => record.studentId),
);

export function filterByStudent<Item extends StudentRecord>(
  records: readonly Item[],
  studentId: string,
): readonly Item[] {
  return groupByStudent(records).get(studentId) ?? NO_RECORDS;
}

export function getStudentMonthRecords<Item extends StudentRecord>(
  index: MonthIndex<Item>,
  studentId: string,
  month: Month,
): readonly Item[] {
  return filterByStudent(getMonthRecords(index, month), studentId);
}

/** Lists the months of `index` in ascending order. */
export const listIndexedMonths = weakMapMemoize((index: MonthIndex<unknown>): readonly Month[] =>
  Array.from(index.keys()).sort(),
);

export function listAllRecords<Item>(index: MonthIndex<Item>): Item[] {
  return listIndexedMonths(index).flatMap((month) => getMonthRecords(index, month));
}

export function listStudentRecords<Item extends StudentRecord>(
  index: MonthIndex<Item>,
  studentId: string,
): Item[] {
  return Array.from(index.values()).flatMap((records) => filterByStudent(records, studentId));
}

/** Finds a record by `id`. Scans every month only if the record is not in `expectedMonth`. */
export function findRecord<Item extends StudentRecord>(
  index: MonthIndex<Item>,
  id: string,
  expectedMonth: Month,
): Item | undefined {
  const hasId = (record: Item): boolean => record.id === id;
  return getMonthRecords(index, expectedMonth).find(hasId) ?? listAllRecords(index).find(hasId);
}

export function applyIndexEdits<Item extends StudentRecord>(
  index: MonthIndex<Item>,
  getRecordMonth: (record: Item) => Month,
  edits: readonly Edit<Item>[] = [],
): MonthIndex<Item> {
  if (edits.length === 0) return index;

  // An update can move a record to another month, so it is applied as a delete and an insert.
  const steps: { month: Month; edit: Edit<Item> }[] = [];
  for (const { before, after } of edits) {
    if (before) steps.push({ month: getRecordMonth(before), edit: deleteRecord(before) });
    if (after) steps.push({ month: getRecordMonth(after), edit: insertRecord(after) });
  }

  const nextIndex = new Map(index);
  for (const [month, monthSteps] of groupBy(steps, (step) => step.month)) {
    const monthEdits = monthSteps.map((step) => step.edit);
    nextIndex.set(month, applyEdits(getMonthRecords(index, month), monthEdits));
  }
  return nextIndex;
}
