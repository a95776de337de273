import * as fc from 'fast-check';

import { toTime } from '@/rules/calendar/times';
import { buildLesson, buildStudent, buildStudio, MONDAY_TIMING, TEST_DAY } from '@/test/builders';

import { layOutDay } from './dayLayout';
import { sortLessons } from './lesson';
import { listLessonWarnings, listSlotWarnings } from './overlaps';

function listWarningsAt(startTime, existingFields = {}) {
  const studio = buildStudio({ students: [buildStudent()], lessons: [buildLesson(existingFields)] });
  return listLessonWarnings(studio, { date: TEST_DAY, startTime, durationMin: 60 });
}

test('a warning names the other student and time', () => {
  expect(listWarningsAt('16:30')).toEqual(['Overlaps Mina, Thu 11 Mar 16:00–17:00.']);
});

test.each(['15:00', '17:00'])('a lesson at %s only touches one at 16:00', (startTime) => {
  expect(listWarningsAt(startTime)).toEqual([]);
});

test('a cancelled lesson does not overlap', () => {
  expect(listWarningsAt('16:30', { status: 'cancelled' })).toEqual([]);
});

test('a lesson that runs past midnight overlaps the next day', () => {
  expect(listWarningsAt('00:15', { date: '2027-03-10', startTime: '23:30' })).toHaveLength(1);
});

test('a weekly overlap is reported once', () => {
  const lessons = ['2027-03-15', '2027-03-22'].map((date) => buildLesson({ date, slotId: 'monday' }));
  const draft = { timing: MONDAY_TIMING, otherTimings: [], studentId: undefined, startDate: TEST_DAY };
  const warnings = listSlotWarnings(buildStudio({ students: [buildStudent()], lessons }), draft, TEST_DAY);
  expect(warnings).toEqual(['Overlaps Mina, Monday 16:00–17:00.']);
});

test('blocks that overlap in time get different lanes of the same width', () => {
  const timing = fc.record({
    startTime: fc.nat(1439).map(toTime),
    durationMin: fc.integer({ min: 10, max: 300 }),
  });
  fc.assert(
    fc.property(fc.array(timing), (timings) => {
      const blocks = layOutDay(sortLessons(timings.map(buildLesson)));
      blocks.forEach((block, index) => {
        for (const later of blocks
          .slice(index + 1)
          .filter((other) => other.startMinutes < block.endMinutes)) {
          expect(later.laneIndex).not.toBe(block.laneIndex);
          expect(later.laneCount).toBe(block.laneCount);
        }
      });
    }),
  );
});
