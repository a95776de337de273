import { weakMapMemoize } from 'reselect';

import { getMonth } from '@/rules/calendar/months';
import type { Month } from '@/rules/calendar/types';
import { DEFAULT_SETTINGS } from '@/rules/records/settings';
import type { Lesson, Payment, Snapshot, Student } from '@/rules/records/types';

import { applyEdits, type Change, type Identified, isEmptyChange } from './change';
import { groupBy } from './groupBy';
import { applyIndexEdits, findRecord, listAllRecords, type MonthIndex } from './monthIndex';

/** Every record in memory, immutable. The two collections that grow every week are indexed by month. */
export interface Studio extends Omit<Snapshot, 'lessons' | 'payments'> {
  lessons: MonthIndex<Lesson>;
  payments: MonthIndex<Payment>;
}

/** A record's id, with the field that locates it in its month index. */
export type LessonKey = Pick<Lesson, 'id' | 'date'>;
export type PaymentKey = Pick<Payment, 'id' | 'periodMonth'>;

export function toLessonKey({ id, date }: Lesson): LessonKey {
  return { id, date };
}

function getLessonMonth(lesson: LessonKey): Month {
  return getMonth(lesson.date);
}

function getPaymentMonth(payment: PaymentKey): Month {
  return payment.periodMonth;
}

export function createEmptySnapshot(currency: string): Snapshot {
  return {
    students: [],
    slots: [],
    lessons: [],
    payments: [],
    events: [],
    todos: [],
    messageTemplates: [],
    settings: { currency, ...DEFAULT_SETTINGS },
  };
}

export function toStudio(snapshot: Snapshot): Studio {
  return {
    ...snapshot,
    lessons: groupBy(snapshot.lessons, getLessonMonth),
    payments: groupBy(snapshot.payments, getPaymentMonth),
  };
}

export function toSnapshot(studio: Studio): Snapshot {
  return { ...studio, lessons: listAllRecords(studio.lessons), payments: listAllRecords(studio.payments) };
}

export function applyChange(studio: Studio, change: Change): Studio {
  if (isEmptyChange(change)) return studio;
  return {
    students: applyEdits(studio.students, change.students),
    slots: applyEdits(studio.slots, change.slots),
    lessons: applyIndexEdits(studio.lessons, getLessonMonth, change.lessons),
    payments: applyIndexEdits(studio.payments, getPaymentMonth, change.payments),
    events: applyEdits(studio.events, change.events),
    todos: applyEdits(studio.todos, change.todos),
    messageTemplates: applyEdits(studio.messageTemplates, change.messageTemplates),
    settings: change.settings ?? studio.settings,
  };
}

const indexStudentsById = weakMapMemoize(
  (students: readonly Student[]): ReadonlyMap<string, Student> =>
    new Map(students.map((student) => [student.id, student])),
);

function requireRecord<Item>(record: Item | undefined, id: string): Item {
  if (!record) throw new Error(`No record with id "${id}"`);
  return record;
}

export function getRecord<Item extends Identified>(records: readonly Item[], id: string): Item {
  const match = records.find((record) => record.id === id);
  return requireRecord(match, id);
}

export function findStudent({ students }: Pick<Studio, 'students'>, studentId: string): Student | undefined {
  return indexStudentsById(students).get(studentId);
}

export function getStudent(studio: Pick<Studio, 'students'>, studentId: string): Student {
  return requireRecord(findStudent(studio, studentId), studentId);
}

export function findLesson(studio: Studio, key: LessonKey): Lesson | undefined {
  return findRecord(studio.lessons, key.id, getLessonMonth(key));
}

export function getLesson(studio: Studio, key: LessonKey): Lesson {
  return requireRecord(findLesson(studio, key), key.id);
}

export function getPayment(studio: Studio, key: PaymentKey): Payment {
  return requireRecord(findRecord(studio.payments, key.id, getPaymentMonth(key)), key.id);
}
