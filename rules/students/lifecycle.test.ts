import * as fc from 'fast-check';

import { listArrears } from '@/rules/fees/ledger';
import { generateMissingLessons } from '@/rules/schedule/generateLessons';
import { toSnapshot, toStudio } from '@/rules/studio/studio';
import { snapshotArbitrary } from '@/test/arbitraries';
import { applyCommand, buildSlot, buildStudent, buildStudio, listLessons } from '@/test/builders';

import { archiveStudent, deleteStudent, restoreStudent } from './lifecycle';

const RESTORE_TIME = '2027-06-15T09:00';

function createArchivedStudio(waiveThisMonth = false, studentFields = {}) {
  const studio = buildStudio({ students: [buildStudent(studentFields)], slots: [buildSlot()] });
  return applyCommand(studio, archiveStudent('mina', { waiveThisMonth }));
}

function restoreInJune(studio, waiveThisMonth = false) {
  return applyCommand(studio, restoreStudent('mina', { waiveThisMonth }), RESTORE_TIME);
}

function listOwedMonths(studio) {
  return listArrears(studio, '2027-06-15').map((statement) => statement.month);
}

test('an archived student keeps past lessons and gets no new ones', () => {
  const studio = applyCommand(createArchivedStudio(), generateMissingLessons(), RESTORE_TIME);
  expect(listLessons(studio).map((lesson) => lesson.date)).toEqual(['2027-03-01', '2027-03-08']);
});

test('the fee of the month of archiving stands', () => {
  expect(listOwedMonths(createArchivedStudio())).toEqual(['2027-03']);
});

test('archiving and restoring can each waive their month', () => {
  expect(listOwedMonths(restoreInJune(createArchivedStudio(true), true))).toEqual([]);
});

test('restoring bills none of the months in between', () => {
  expect(listOwedMonths(restoreInJune(createArchivedStudio()))).toEqual(['2027-03', '2027-06']);
});

test('restoring in the same month can withdraw the waiver', () => {
  const studio = applyCommand(createArchivedStudio(true), restoreStudent('mina', { waiveThisMonth: false }));
  expect(studio.students[0].adjustedFees).toEqual({});
});

test('restoring keeps an existing adjustment', () => {
  const studio = restoreInJune(createArchivedStudio(false, { adjustedFees: { '2027-04': 500 } }));
  expect(studio.students[0].adjustedFees).toEqual({ '2027-04': 500, '2027-05': 0 });
});

test('restoring generates lessons from today only', () => {
  expect(listLessons(restoreInJune(createArchivedStudio()))[2].date).toBe('2027-06-21');
});

test('deleting a student removes their records and no others', () => {
  fc.assert(
    fc.property(snapshotArbitrary.map(toStudio), (studio) => {
      const [{ id }] = studio.students;
      const remaining = toSnapshot(applyCommand(studio, deleteStudent(id)));
      for (const name of ['slots', 'lessons', 'payments', 'events']) {
        expect(remaining[name]).toEqual(toSnapshot(studio)[name].filter((record) => record.studentId !== id));
      }
    }),
  );
});
