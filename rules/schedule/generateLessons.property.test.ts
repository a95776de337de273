import * as fc from 'fast-check';

import { getMaxDate, getWeekday, shiftDay } from '@/rules/calendar/days';
import { listWeekdayOccurrences } from '@/rules/calendar/months';
import { archiveStudent, restoreStudent } from '@/rules/students/lifecycle';
import { addStudent, updateStudent } from '@/rules/students/saveStudent';
import { applyCommand, buildStudentInput, buildStudio, listLessons, TEST_DAY } from '@/test/builders';

import { cycleLessonStatus, updateLesson } from './commands';
import { generateMissingLessons } from './generateLessons';
import { getOriginDate, isUntouched } from './lesson';
import { listOpenSlots } from './slots';

const slotsArbitrary = fc.array(
  fc.record({
    weekday: fc.constantFrom(1, 4),
    startTime: fc.constantFrom('10:00', '16:00', '18:00'),
    durationMin: fc.constant(60),
  }),
  { maxLength: 3 },
);
const dayOffset = fc.integer({ min: -20, max: 20 });
const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constant('wait'), dayCount: fc.nat(90) }),
  fc.record({ type: fc.constant('editSlots'), slots: slotsArbitrary }),
  fc.record({ type: fc.constant('moveStart'), dayOffset }),
  fc.record({ type: fc.constant('moveLesson'), lessonIndex: fc.nat(), dayOffset }),
  fc.record({ type: fc.constantFrom('writeNote', 'cycleStatus'), lessonIndex: fc.nat() }),
  fc.record({ type: fc.constant('toggleArchive') }),
);

function toCommand(step, studio, today) {
  const [{ id, startDate, archived }] = studio.students;
  const lessons = listLessons(studio);
  const lesson = lessons[step.lessonIndex % lessons.length];
  switch (step.type) {
    case 'editSlots':
      return updateStudent(id, buildStudentInput({ startDate, slots: step.slots }));
    case 'moveStart':
      return updateStudent(
        id,
        buildStudentInput({ startDate: shiftDay(today, step.dayOffset), slots: listOpenSlots(studio, id) }),
      );
    case 'toggleArchive':
      return (archived ? restoreStudent : archiveStudent)(id, { waiveThisMonth: false });
    case 'moveLesson':
      return lesson && updateLesson(lesson, { date: shiftDay(lesson.date, step.dayOffset) });
    case 'writeNote':
      return lesson && updateLesson(lesson, { progress: 'Scales' });
    case 'cycleStatus':
      return lesson && cycleLessonStatus(lesson);
    default:
      return undefined;
  }
}

/** Plays random histories of one student, with lesson generation after each step, and checks `invariant` on every step. */
function assertInvariant(invariant) {
  const property = fc.property(
    slotsArbitrary,
    fc.array(stepArbitrary, { minLength: 6, maxLength: 14 }),
    (slots, steps) => {
      let today = TEST_DAY;
      let before = applyCommand(buildStudio(), addStudent(buildStudentInput({ slots })));
      for (const step of steps) {
        today = shiftDay(today, step.dayCount ?? 0);
        const time = `${today}T12:00`;
        const command = toCommand(step, before, today);
        const after = applyCommand(
          command ? applyCommand(before, command, time) : before,
          generateMissingLessons(),
          time,
        );
        invariant({ before, after, today, time, student: after.students[0] });
        before = after;
      }
    },
  );
  fc.assert(property, { numRuns: 40 });
}

function countLessonsFrom(lessons, day) {
  return lessons.filter((lesson) => getOriginDate(lesson) === day).length;
}

function countValidSlots(studio, day) {
  const slots = listOpenSlots(studio, studio.students[0].id);
  return slots.filter((slot) => slot.weekday === getWeekday(day) && slot.validFrom <= day).length;
}

test('a second generation changes nothing', () => {
  assertInvariant(({ after, time }) => {
    expect(applyCommand(after, generateMissingLessons(), time).lessons).toBe(after.lessons);
  });
});

test('the pair (slotId, originDate) is unique', () => {
  assertInvariant(({ after }) => {
    const pairs = listLessons(after).map((lesson) => `${lesson.slotId} ${getOriginDate(lesson)}`);
    expect(new Set(pairs).size).toBe(pairs.length);
  });
});

test('a generated lesson never gives its day more lessons than slots', () => {
  assertInvariant(({ before, after }) => {
    const previousIds = new Set(listLessons(before).map((lesson) => lesson.id));
    const lessons = listLessons(after);
    const newDays = lessons.filter((lesson) => !previousIds.has(lesson.id)).map(getOriginDate);
    expect(newDays.filter((day) => countLessonsFrom(lessons, day) > countValidSlots(after, day))).toEqual([]);
  });
});

test('an active student has no gap up to the end of the window', () => {
  assertInvariant(({ after, today, student }) => {
    if (student.archived) return;
    const lessons = listLessons(after);
    const lastDay = shiftDay(getMaxDate(today, student.startDate), 55);
    const days = listOpenSlots(after, student.id).flatMap((slot) =>
      listWeekdayOccurrences(slot.weekday, getMaxDate(slot.validFrom, student.startDate), lastDay),
    );
    expect(days.filter((day) => countLessonsFrom(lessons, day) < countValidSlots(after, day))).toEqual([]);
  });
});

test('a lesson that the teacher has touched is never lost', () => {
  assertInvariant(({ before, after }) => {
    const remainingIds = new Set(listLessons(after).map((lesson) => lesson.id));
    expect(
      listLessons(before).filter((lesson) => !isUntouched(lesson) && !remainingIds.has(lesson.id)),
    ).toEqual([]);
  });
});
