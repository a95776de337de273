import { sortBy } from 'es-toolkit/array';

import { getMinDate, getMaxDate, shiftDay } from '@/rules/calendar/days';
import { listWeekdayOccurrences } from '@/rules/calendar/months';
import { MINUTES_PER_DAY, toMinutes } from '@/rules/calendar/times';
import type { Day } from '@/rules/calendar/types';
import type { Lesson, Slot, Student } from '@/rules/records/types';
import { insertRecord } from '@/rules/studio/change';
import type { Command, CommandContext } from '@/rules/studio/command';
import { groupBy } from '@/rules/studio/groupBy';
import { listStudentRecords } from '@/rules/studio/monthIndex';
import { getStudent, type Studio } from '@/rules/studio/studio';

import { createLesson, getOriginDate } from './lesson';
import { listOpenSlots } from './slots';

/** Eight of each weekday, the first day included. */
const WINDOW_LAST_DAY_OFFSET = 55;

export function getWindowEnd(startDate: Day, today: Day): Day {
  return shiftDay(getMaxDate(startDate, today), WINDOW_LAST_DAY_OFFSET);
}

function getMinutesToNearestLesson(slot: Slot, lessons: readonly Lesson[]): number {
  const distances = lessons.map((lesson) =>
    Math.abs(toMinutes(lesson.startTime) - toMinutes(slot.startTime)),
  );
  return Math.min(MINUTES_PER_DAY, ...distances);
}

/**
 * Returns those of one day's `slots` that need a lesson. A day never gets more regular lessons than it has
 * slots, so a lesson kept from a closed slot counts for the empty slot that is nearest to it in time.
 */
function listUnfilledSlots(slots: readonly Slot[], lessons: readonly Lesson[]): Slot[] {
  const emptySlots = slots.filter((slot) => lessons.every((lesson) => lesson.slotId !== slot.id));
  const keptLessons = lessons.filter((lesson) => slots.every((slot) => slot.id !== lesson.slotId));
  return sortBy(emptySlots, [(slot) => getMinutesToNearestLesson(slot, keptLessons)]).slice(
    keptLessons.length,
  );
}

function createMissingLessons(studio: Studio, student: Student, context: CommandContext): Lesson[] {
  if (student.archived) return [];
  const regularLessons = listStudentRecords(studio.lessons, student.id).filter(
    ({ kind }) => kind === 'regular',
  );
  const lessonsByOrigin = groupBy(regularLessons, getOriginDate);
  const windowEnd = getWindowEnd(student.startDate, context.now.day);

  const missingLessons: Lesson[] = [];
  for (const [weekday, slots] of groupBy(listOpenSlots(studio, student.id), (slot) => slot.weekday)) {
    const firstDay = getMaxDate(student.startDate, slots.map((slot) => slot.validFrom).reduce(getMinDate));
    for (const date of listWeekdayOccurrences(weekday, firstDay, windowEnd)) {
      const lessons = lessonsByOrigin.get(date) ?? [];
      if (lessons.length >= slots.length) continue;
      const validSlots = slots.filter((slot) => slot.validFrom <= date);
      for (const slot of listUnfilledSlots(validSlots, lessons)) {
        missingLessons.push(createLesson(student.id, slot.id, { ...slot, date }, context));
      }
    }
  }
  return missingLessons;
}

/** Generates every missing lesson up to the end of the window, for one student or for all. Idempotent. */
export function generateMissingLessons(studentId?: string): Command {
  return (studio, context) => {
    const students = studentId === undefined ? studio.students : [getStudent(studio, studentId)];
    const lessons = students.flatMap((student) => createMissingLessons(studio, student, context));
    return { lessons: lessons.map(insertRecord) };
  };
}
