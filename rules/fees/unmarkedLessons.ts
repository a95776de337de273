import type { Day, Month } from '@/rules/calendar/types';
import type { Lesson, Student } from '@/rules/records/types';
import { sortLessons } from '@/rules/schedule/lesson';
import { memoizeByMonth } from '@/rules/studio/memoizeByMonth';
import { getMonthRecords, listIndexedMonths } from '@/rules/studio/monthIndex';
import { getStudent, type Studio } from '@/rules/studio/studio';

import { getTerms } from './terms';

function isBilledByTheHour(student: Student, month: Month): boolean {
  return getTerms(student, month).feeType === 'hourly' && student.adjustedFees?.[month] === undefined;
}

const listUnmarkedInMonth = memoizeByMonth((studio, month, today): readonly Lesson[] =>
  getMonthRecords(studio.lessons, month).filter(
    (lesson) =>
      lesson.status === 'scheduled' &&
      lesson.date < today &&
      isBilledByTheHour(getStudent(studio, lesson.studentId), month),
  ),
);

/** Lists the hourly lessons before `today` that are still scheduled, and therefore unbilled, oldest first. */
export function listUnmarkedLessons(studio: Studio, today: Day): Lesson[] {
  return sortLessons(
    listIndexedMonths(studio.lessons).flatMap((month) => listUnmarkedInMonth(studio, month, today)),
  );
}
