import { addStudent } from '@/rules/students/saveStudent';
import {
  applyCommand,
  buildStudentInput,
  buildStudio,
  listLessons,
  MONDAY_TIMING,
  TEST_DAY,
  TEST_TIME,
} from '@/test/builders';

import { updateLesson } from './commands';
import { generateMissingLessons } from './generateLessons';

function createStudio(fields = {}, time = TEST_TIME) {
  return applyCommand(buildStudio(), addStudent(buildStudentInput(fields)), time);
}

function listDates(studio) {
  return listLessons(studio).map((lesson) => lesson.date);
}

test.each([TEST_DAY, '2027-09-01'])('a student who starts on %s gets eight lessons a slot', (startDate) => {
  const slots = [MONDAY_TIMING, { ...MONDAY_TIMING, weekday: 4 }];
  expect(listLessons(createStudio({ startDate, slots }))).toHaveLength(16);
});

test('a long-standing student’s lessons start with this month', () => {
  expect(listDates(createStudio({ startDate: '2019-09-02' }))[0]).toBe('2027-03-01');
});

test('a Sunday slot keeps its time across the daylight-saving change', () => {
  const studio = createStudio(
    { startDate: '2027-03-07', slots: [{ ...MONDAY_TIMING, weekday: 0 }] },
    '2027-03-07T09:00',
  );
  const starts = listLessons(studio).map((lesson) => `${lesson.date} ${lesson.startTime}`);
  expect(starts.slice(0, 3)).toEqual(['2027-03-07 16:00', '2027-03-14 16:00', '2027-03-21 16:00']);
});

test('twelve weeks of absence add twelve distinct lessons', () => {
  const studio = applyCommand(
    createStudio({ startDate: TEST_DAY }),
    generateMissingLessons(),
    '2027-06-03T09:00',
  );
  expect(listDates(studio)).toHaveLength(20);
  expect(new Set(listDates(studio)).size).toBe(20);
});

test.each(['2027-03-17', '2027-03-22'])('a Monday lesson moved to %s is not regenerated', (date) => {
  const studio = createStudio({ startDate: TEST_DAY });
  const moved = applyCommand(studio, updateLesson(listLessons(studio)[0], { date }));
  expect(listDates(applyCommand(moved, generateMissingLessons())).slice(0, 3)).toEqual([
    date,
    '2027-03-22',
    '2027-03-29',
  ]);
});

test('a second move keeps the first originDate', () => {
  const studio = createStudio({ startDate: TEST_DAY });
  const [lesson] = listLessons(studio);
  const movedOnce = applyCommand(studio, updateLesson(lesson, { date: '2027-04-01' }));
  const movedTwice = applyCommand(movedOnce, updateLesson(lesson, { date: '2027-03-12' }));
  expect(listLessons(movedTwice)[0]).toMatchObject({ id: lesson.id, originDate: '2027-03-15' });
});
