import { isPlainObject } from 'es-toolkit/predicate';
import * as v from 'valibot';

import type { CollectionName, Collections, RecordTypes, Snapshot } from '@/rules/records/types';
import type { Result } from '@/rules/result';
import { getOriginDate } from '@/rules/schedule/lesson';

import { BACKUP_APP_ID, BACKUP_VERSION } from './format';
import { RECORD_SCHEMAS, settingsSchema } from './recordSchemas';

const RECORD_LABELS: Record<CollectionName, string> = {
  students: 'Student',
  slots: 'Slot',
  lessons: 'Lesson',
  payments: 'Payment',
  events: 'Event',
  todos: 'To-do',
  messageTemplates: 'Message template',
};

/** The first fault found in a backup file. Its message is shown to the user. */
class BackupError extends Error {}

function formatRecordLabel(name: CollectionName, index: number): string {
  return `${RECORD_LABELS[name]} ${index + 1}`;
}

/** The invalid value is not quoted, because it may be an amount while amounts are hidden. */
function describeIssue(label: string, issue: v.BaseIssue<unknown>): string {
  const field = v.getDotPath(issue);
  if (field === null) return `${label} ${issue.kind === 'validation' ? issue.message : 'is not a record'}.`;
  if (issue.input === undefined) return `${label} has no “${field}”.`;
  return `${label} has a wrong “${field}”. ${issue.message}`;
}

function parseRecord<Item>(schema: v.GenericSchema<unknown, Item>, input: unknown, label: string): Item {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new BackupError(describeIssue(label, result.issues[0]));
  return result.output;
}

function parseCollection<Name extends CollectionName>(
  document: Record<string, unknown>,
  name: Name,
): RecordTypes[Name][] {
  const inputs = document[name];
  if (!Array.isArray(inputs)) throw new BackupError(`This file has no list of “${name}”.`);

  const indexesById = new Map<string, number>();
  return inputs.map((input, index) => {
    const label = formatRecordLabel(name, index);
    const record = parseRecord<RecordTypes[Name]>(RECORD_SCHEMAS[name], input, label);
    const duplicateIndex = indexesById.get(record.id);
    if (duplicateIndex !== undefined) {
      throw new BackupError(
        `${label} has the same id as ${formatRecordLabel(name, duplicateIndex).toLowerCase()}.`,
      );
    }
    indexesById.set(record.id, index);
    return record;
  });
}

function checkStudentReferences(collections: Collections): void {
  const studentIds = new Set(collections.students.map((student) => student.id));
  for (const name of ['slots', 'lessons', 'payments', 'events'] as const) {
    const index = collections[name].findIndex((record) => !studentIds.has(record.studentId));
    if (index !== -1) {
      throw new BackupError(
        `${formatRecordLabel(name, index)} belongs to a student who is not in this file.`,
      );
    }
  }
}

function checkSlotReferences({ slots, lessons }: Collections): void {
  const slotsById = new Map(slots.map((slot) => [slot.id, { ...slot, originDates: new Set<string>() }]));
  lessons.forEach((lesson, index) => {
    if (lesson.slotId === null) return;
    const label = formatRecordLabel('lessons', index);
    const slot = slotsById.get(lesson.slotId);
    if (!slot) throw new BackupError(`${label} belongs to a weekly slot that is not in this file.`);
    if (slot.studentId !== lesson.studentId) {
      throw new BackupError(`${label} belongs to another student’s weekly slot.`);
    }
    if (slot.originDates.has(getOriginDate(lesson))) {
      throw new BackupError(`${label} repeats an earlier lesson of the same weekly slot and day.`);
    }
    slot.originDates.add(getOriginDate(lesson));
  });
}

function parseDocument(text: string): Record<string, unknown> {
  let document: unknown;
  try {
    // trimStart also removes a byte-order mark.
    document = JSON.parse(text.trimStart());
  } catch {
    throw new BackupError('This file is not a Ledgerline backup, or it was cut short or changed.');
  }
  if (!isPlainObject(document) || document.app !== BACKUP_APP_ID) {
    throw new BackupError('This file is not a Ledgerline backup.');
  }
  if (typeof document.version === 'number' && document.version > BACKUP_VERSION) {
    throw new BackupError(
      'This backup is from a newer version of Ledgerline. Update the app, then import it.',
    );
  }
  if (document.version !== BACKUP_VERSION) throw new BackupError('This backup has no valid version number.');
  return document;
}

/** Validates every record and reference in a backup file, and reports the first fault. */
export function parseBackup(text: string): Result<Snapshot> {
  try {
    const document = parseDocument(text);
    const snapshot: Snapshot = {
      students: parseCollection(document, 'students'),
      slots: parseCollection(document, 'slots'),
      lessons: parseCollection(document, 'lessons'),
      payments: parseCollection(document, 'payments'),
      events: parseCollection(document, 'events'),
      todos: parseCollection(document, 'todos'),
      messageTemplates: parseCollection(document, 'messageTemplates'),
      settings: parseRecord(settingsSchema, document.settings, 'The settings section'),
    };
    checkStudentReferences(snapshot);
    checkSlotReferences(snapshot);
    return { ok: true, value: snapshot };
  } catch (error) {
    if (error instanceof BackupError) return { ok: false, message: error.message };
    throw error;
  }
}
