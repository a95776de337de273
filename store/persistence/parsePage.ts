import { CURRENCY_CODE_PATTERN } from '@/rules/money/currency';
import type { Identified } from '@/rules/studio/change';

import type { TableName } from './layout';

type UncheckedRecord = Record<string, unknown>;

/**
 * A page is written in one piece, so damage nearly always shows as invalid JSON. These checks add the fields that
 * indexing and fees depend on; validating every field would take several times as long as the rest of the launch.
 */
const SHAPE_CHECKS: Record<TableName, (record: UncheckedRecord) => boolean> = {
  students: ({ name, startDate, feeAmount, billingDay }) =>
    typeof name === 'string' &&
    typeof startDate === 'string' &&
    typeof feeAmount === 'number' &&
    typeof billingDay === 'number',
  slots: ({ studentId, validFrom }) => typeof studentId === 'string' && typeof validFrom === 'string',
  lessons: ({ studentId, date, durationMin }) =>
    typeof studentId === 'string' && typeof date === 'string' && typeof durationMin === 'number',
  payments: ({ studentId, amount, periodMonth }) =>
    typeof studentId === 'string' && typeof amount === 'number' && typeof periodMonth === 'string',
  events: ({ studentId, date }) => typeof studentId === 'string' && typeof date === 'string',
  todos: ({ text }) => typeof text === 'string',
  messageTemplates: ({ body }) => typeof body === 'string',
  settings: ({ currency }) => CURRENCY_CODE_PATTERN.test(String(currency)),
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
