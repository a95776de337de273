import * as fc from 'fast-check';

import { toMoment } from '@/rules/calendar/days';
import {
  buildEvent,
  buildLesson,
  buildPayment,
  buildStudent,
  buildStudio,
  TEST_DAY,
  TEST_TIME,
} from '@/test/builders';

import { composeMessage } from './composeMessage';
import { fillTemplate } from './templates';
import { findMessageTopics } from './topics';

const nextLesson = buildLesson({ date: '2027-03-12' });
const taughtLesson = buildLesson({
  date: '2027-03-08',
  status: 'completed',
  progress: 'Clean shifts',
  homework: 'Page 12',
  special: 'Private remark',
});

function findTopics(origin = {}, studentFields = {}) {
  const student = buildStudent({ parentName: 'Mrs Park', memo: 'Private memo', ...studentFields });
  const studio = buildStudio({
    students: [student],
    lessons: [nextLesson, taughtLesson],
    payments: [buildPayment()],
    events: [buildEvent()],
  });
  return findMessageTopics(studio, student, origin, toMoment(new Date(TEST_TIME)));
}

function composeText(kind, studentFields = {}, templates = []) {
  return composeMessage(kind, findTopics({}, studentFields), {
    templates,
    today: TEST_DAY,
    formatAmount: String,
  });
}

test.each([
  ['lessonReminder', 'Mina has a lesson on Friday 12 March at 16:00'],
  ['feeDue', "80000 remains to be paid for Mina's lessons in March 2027"],
  ['lessonSummary', 'Monday 8 March.\n\nProgress: Clean shifts\n\nHomework: Page 12'],
  ['eventReminder', "Mina's Grade 5 is on Tuesday 16 March (D-5)"],
])('%s is filled from the student’s records', (kind, expected) => {
  expect(composeText(kind)).toContain(expected);
});

test('a summary omits the special note and the memo', () => {
  expect(composeText('lessonSummary')).not.toContain('Private');
});

test('the greeting reads well without a parent name', () => {
  expect(composeText('feeDue', { parentName: undefined })).toMatch(/^Hello, a friendly/);
});

test('there is no fee message when nothing remains', () => {
  expect(composeText('feeDue', { feeAmount: 120_000 })).toBeUndefined();
});

test('a name with placeholder and replacement syntax arrives unchanged', () => {
  const name = 'Zoë & {amount} $& #1 100%';
  expect(composeText('feeDue', { name })).toContain(name);
});

test('a stored template replaces the default', () => {
  expect(composeText('feeDue', {}, [{ id: 'own', kind: 'feeDue', body: '{student}: {amount}' }])).toBe(
    'Mina: 80000',
  );
});

test.each([
  ['an upcoming lesson', { lessonKey: nextLesson }, 'lessonReminder'],
  ['a completed lesson', { lessonKey: taughtLesson }, 'lessonSummary'],
  ['a ledger row', { month: '2027-03' }, 'feeDue'],
])('%s opens on the template that fits', (_description, origin, expectedKind) => {
  expect(findTopics(origin).defaultKind).toBe(expectedKind);
});

test('any value is inserted verbatim', () => {
  const value = fc.string({ unit: fc.constantFrom('{parent}', '$&', '$1', '\\', ' ', 'é'), minLength: 1 });
  fc.assert(
    fc.property(value, (student) => {
      expect(fillTemplate('<{student}>', { student, parent: 'Kim' })).toBe(`<${student}>`);
    }),
  );
});
