import { toMoment } from '@/rules/calendar/days';
import { sortLessons } from '@/rules/schedule/lesson';
import { listAllRecords } from '@/rules/studio/monthIndex';
import { applyChange, createEmptySnapshot, toStudio } from '@/rules/studio/studio';

/** A Thursday, in local time. */
export const TEST_TIME = '2027-03-11T09:00';
export const TEST_DAY = '2027-03-11';
export const TEST_LOCALE = { currency: 'KRW', languageTag: 'en-US', decimalMark: '.' };

let idCount = 0;

export function buildId() {
  return `id-${++idCount}`;
}

const STUDENT_FIELDS = {
  name: 'Mina',
  subject: 'Violin',
  memo: '',
  feeType: 'monthly',
  feeAmount: 200_000,
  billingDay: 10,
  startDate: '2027-03-01',
};

export const HOURLY_TERMS = { feeType: 'hourly', feeAmount: 30_000 };
export const MONDAY_TIMING = { weekday: 1, startTime: '16:00', durationMin: 60 };

export function buildStudent(fields = {}) {
  return { id: 'mina', ...STUDENT_FIELDS, archived: false, createdAt: '2027-03-02T09:00:00.000Z', ...fields };
}

export function buildStudentInput({
  slots = [MONDAY_TIMING],
  feeChangeMonth = '2027-03',
  isAlreadyPaid = false,
  ...fields
} = {}) {
  return { fields: { ...STUDENT_FIELDS, ...fields }, slots, feeChangeMonth, isAlreadyPaid };
}

export function buildSlot(fields = {}) {
  return { id: 'monday', studentId: 'mina', ...MONDAY_TIMING, validFrom: '2027-03-01', ...fields };
}

/** Builds a make-up, or a regular lesson if `fields` has a `slotId`. */
export function buildLesson(fields = {}) {
  return {
    id: buildId(),
    studentId: 'mina',
    slotId: null,
    date: TEST_DAY,
    startTime: '16:00',
    durationMin: 60,
    kind: fields.slotId ? 'regular' : 'makeup',
    status: 'scheduled',
    progress: '',
    homework: '',
    special: '',
    updatedAt: '2027-03-02T09:00:00.000Z',
    ...fields,
  };
}

export function buildPayment(fields = {}) {
  return {
    id: buildId(),
    studentId: 'mina',
    amount: 120_000,
    paidOn: '2027-03-02',
    method: 'cash',
    periodMonth: '2027-03',
    note: '',
    ...fields,
  };
}

export function buildEvent(fields = {}) {
  return { id: buildId(), studentId: 'mina', title: 'Grade 5', type: 'exam', date: '2027-03-16', ...fields };
}

export function buildTodo(fields = {}) {
  return {
    id: buildId(),
    text: 'Order strings',
    done: false,
    createdAt: '2027-03-02T09:00:00.000Z',
    ...fields,
  };
}

export function buildSnapshot({ settings = {}, ...collections } = {}) {
  const emptySnapshot = createEmptySnapshot(TEST_LOCALE.currency);
  return { ...emptySnapshot, ...collections, settings: { ...emptySnapshot.settings, ...settings } };
}

export function buildStudio(records = {}) {
  return toStudio(buildSnapshot(records));
}

/** Returns the studio after `command` has run at the local `time`. */
export function applyCommand(studio, command, time = TEST_TIME) {
  return applyChange(studio, command(studio, { now: toMoment(new Date(time)), createId: buildId }));
}

export function listLessons(studio) {
  return sortLessons(listAllRecords(studio.lessons));
}
