import { weakMapMemoize } from 'reselect';

import { getMonth } from '@/rules/calendar/months';
import type { Day, Moment, Month } from '@/rules/calendar/types';
import type { Lesson } from '@/rules/records/types';
import { groupBy } from '@/rules/studio/groupBy';
import { getMonthRecords, getStudentMonthRecords, listIndexedMonths } from '@/rules/studio/monthIndex';
import type { Studio } from '@/rules/studio/studio';

import { compareStartTimes, hasNotes, isUpcoming, sortLessons } from './lesson';

const groupByDay = weakMapMemoize((lessons: readonly Lesson[]): ReadonlyMap<Day, readonly Lesson[]> =>
  groupBy(lessons, (lesson) => lesson.date),
);

export function listLessonsOnDay(studio: Studio, day: Day): Lesson[] {
  return sortLessons(groupByDay(getMonthRecords(studio.lessons, getMonth(day))).get(day) ?? []);
}

const listMonthsFrom = weakMapMemoize((lessons: Studio['lessons'], firstMonth: Month): readonly Month[] =>
  listIndexedMonths(lessons).filter((month) => month >= firstMonth),
);

export function findNextLesson(studio: Studio, studentId: string, now: Moment): Lesson | undefined {
  for (const month of listMonthsFrom(studio.lessons, getMonth(now.day))) {
    const upcomingLessons = getStudentMonthRecords(studio.lessons, studentId, month).filter((lesson) =>
      isUpcoming(lesson, now),
    );
    if (upcomingLessons.length > 0) return sortLessons(upcomingLessons)[0];
  }
  return undefined;
}

const filterWithNotes = weakMapMemoize((lessons: readonly Lesson[]): readonly Lesson[] =>
  sortLessons(lessons.filter(hasNotes)).reverse(),
);

function listMonthsNewestFirst(studio: Studio): Month[] {
  return [...listIndexedMonths(studio.lessons)].reverse();
}

/** Lists the student's lessons that have notes, newest first. */
export function listLessonsWithNotes(studio: Studio, studentId: string): Lesson[] {
  return listMonthsNewestFirst(studio).flatMap((month) =>
    filterWithNotes(getStudentMonthRecords(studio.lessons, studentId, month)),
  );
}

/** Finds the student's latest lesson before `lesson` that has homework. */
export function findPreviousHomework(studio: Studio, lesson: Lesson): Lesson | undefined {
  for (const month of listMonthsNewestFirst(studio)) {
    const match = filterWithNotes(getStudentMonthRecords(studio.lessons, lesson.studentId, month)).find(
      (other) => other.homework !== '' && compareStartTimes(other, lesson) < 0,
    );
    if (match) return match;
  }
  return undefined;
}
