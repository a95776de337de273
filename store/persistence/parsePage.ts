import type { Identified } from '@/rules/studio/change';

import type { TableName } from './layout';

type UncheckedRecord = Record<string, unknown>;

/**
 * A page is written in one piece, so damage shows as invalid JSON. These checks catch foreign JSON as well;
 * validating every field would take several times as long as the rest of the launch.
 */
const SHAPE_CHECKS: Record<TableName, (record: UncheckedRecord) => boolean> = {
  students: (record) => typeof record.name === 'string' && typeof record.startDate === 'string',
  slots: (record) => typeof record.studentId === 'string' && typeof record.validFrom === 'string',
  lessons: (record) => typeof record.studentId === 'string' && typeof record.date === 'string',
  payments: (record) => typeof record.amount === 'number' && typeof record.periodMonth === 'string',
  events: (record) => typeof record.studentId === 'string' && typeof record.date === 'string',
  todos: (record) => typeof record.text === 'string',
  messageTemplates: (record) => typeof record.body === 'string',
  settings: (record) => typeof record.currency === 'string',
};

/** Returns the records of a page, or undefined if `text` is damaged. */
export function parsePage(name: TableName, text: string): Identified[] | undefined {
  try {
    const records: unknown = JSON.parse(text);
    return Array.isArray(records) && records.every(SHAPE_CHECKS[name]) ? records : undefined;
  } catch {
    // Invalid JSON, or a null record.
    return undefined;
  }
}
