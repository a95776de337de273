import { listMonths } from '@/rules/calendar/months';
import { listArrears } from '@/rules/fees/ledger';
import { getTerms } from '@/rules/fees/terms';
import { updateLesson } from '@/rules/schedule/commands';
import { listLessonsOnDay } from '@/rules/schedule/queries';
import { countKeptLessons } from '@/rules/schedule/slots';
import {
  applyCommand,
  buildStudentInput,
  buildStudio,
  listLessons,
  MONDAY_TIMING,
  TEST_DAY,
  TEST_TIME,
} from '@/test/builders';

import { getDefaultBillFrom, getDefaultBillingDay } from './billingDefaults';
import { addStudent, updateStudent } from './saveStudent';

function createStudio(fields = {}) {
  return applyCommand(buildStudio(), addStudent(buildStudentInput(fields)));
}

function editStudent(studio, fields, time = TEST_TIME) {
  return applyCommand(studio, updateStudent(studio.students[0].id, buildStudentInput(fields)), time);
}

function buildMondaySlots(...startTimes) {
  return { slots: startTimes.map((startTime) => ({ ...MONDAY_TIMING, startTime })) };
}

function addNote(studio, day) {
  return applyCommand(studio, updateLesson(listLessonsOnDay(studio, day)[0], { homework: 'Scales' }));
}

function listTimes(studio, day) {
  return listLessonsOnDay(studio, day).map((lesson) => lesson.startTime);
}

describe('adding a student', () => {
  test.each([
    ['2019-09-30', '2027-03'],
    ['2027-05-04', '2027-05'],
  ])('a start date of %s bills from %s', (startDate, expected) => {
    expect(getDefaultBillFrom(startDate, '2027-03-11T09:00:00.000Z')).toBe(expected);
  });

  test('the default billing day is at most 28', () => {
    expect(getDefaultBillingDay('2027-01-31')).toBe(28);
  });

  test('"already paid" leaves nothing outstanding', () => {
    expect(listArrears(createStudio({ isAlreadyPaid: true }), TEST_DAY)).toEqual([]);
  });

  test('"already paid" is ignored once the form no longer offers it', () => {
    expect(createStudio({ isAlreadyPaid: true, billingDay: 20 }).payments.size).toBe(0);
  });
});

describe('changing slots', () => {
  test('unchanged slots keep their lessons', () => {
    const studio = createStudio();
    expect(listLessons(editStudent(studio, { name: 'Mina Park' }))).toEqual(listLessons(studio));
  });

  test('the old slot ends yesterday and the new one starts today', () => {
    expect(editStudent(createStudio(), buildMondaySlots('17:00')).slots).toMatchObject([
      { startTime: '16:00', validTo: '2027-03-10' },
      { startTime: '17:00', validFrom: TEST_DAY },
    ]);
  });

  test.each([
    ['a past lesson', '2027-03-08', '16:00'],
    ['a future lesson with notes', '2027-03-15', '16:00'],
    ['an untouched future lesson', '2027-03-22', '17:00'],
  ])('%s (%s) is then at %s only', (_description, day, expectedTime) => {
    const studio = editStudent(addNote(createStudio(), '2027-03-15'), buildMondaySlots('17:00'));
    expect(listTimes(studio, day)).toEqual([expectedTime]);
  });

  test('a lesson that has started today is not doubled', () => {
    const studio = editStudent(createStudio(), buildMondaySlots('19:00'), '2027-03-15T16:30');
    expect(listTimes(studio, '2027-03-15')).toEqual(['16:00']);
  });

  test('a kept lesson counts for the nearest of two new slots', () => {
    const before = addNote(createStudio(buildMondaySlots('10:00', '16:00')), '2027-03-15');
    expect(listTimes(editStudent(before, buildMondaySlots('10:30', '16:30')), '2027-03-15')).toEqual([
      '10:00',
      '16:30',
    ]);
  });

  test('kept lessons are counted', () => {
    const before = addNote(createStudio(), '2027-03-15');
    const after = editStudent(before, buildMondaySlots('17:00'));
    expect(countKeptLessons(before, after, before.students[0].id, TEST_DAY)).toBe(1);
  });
});

describe('changing the start date', () => {
  test('a later date deletes only the untouched lessons before it', () => {
    const studio = editStudent(addNote(createStudio(), '2027-03-08'), { startDate: '2027-03-20' });
    expect(listLessons(studio).slice(0, 2)).toMatchObject([{ date: '2027-03-08' }, { date: '2027-03-22' }]);
  });

  test('correcting a mistyped year leaves no lessons in that year', () => {
    const studio = editStudent(createStudio({ startDate: '2028-03-11' }), { startDate: TEST_DAY });
    expect(listLessons(studio)).toHaveLength(8);
  });

  test('an earlier date generates no lessons in the past', () => {
    const studio = editStudent(createStudio({ startDate: '2027-04-01' }), { startDate: '2027-02-01' });
    expect(listLessons(studio)[0].date).toBe('2027-03-15');
  });
});

describe('changing the fee', () => {
  function listFees(studio) {
    return listMonths('2027-03', '2027-07').map((month) => getTerms(studio.students[0], month).feeAmount);
  }

  const raisedInMay = editStudent(createStudio({ feeAmount: 100 }), {
    feeAmount: 120,
    feeChangeMonth: '2027-05',
  });

  test('earlier months keep their terms', () => {
    const studio = editStudent(raisedInMay, { feeAmount: 150, feeChangeMonth: '2027-07' });
    expect(listFees(studio)).toEqual([100, 100, 120, 120, 150]);
  });

  test.each([
    ['2027-04', [100, 120, 120, 120, 120]],
    ['2027-05', [100, 100, 120, 120, 120]],
    ['2027-07', [100, 100, 100, 100, 120]],
  ])('a pending change can be moved to %s', (feeChangeMonth, expectedFees) => {
    expect(listFees(editStudent(raisedInMay, { feeAmount: 120, feeChangeMonth }))).toEqual(expectedFees);
  });

  test('a backdated change replaces later changes', () => {
    const studio = editStudent(raisedInMay, { feeAmount: 110, feeChangeMonth: '2027-04' });
    expect(listFees(studio)).toEqual([100, 110, 110, 110, 110]);
  });
});
