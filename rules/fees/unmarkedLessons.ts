import { weakMapMemoize } from 'reselect';

import { getMonth } from '@/rules/calendar/months';
import type { Day } from '@/rules/calendar/types';
import type { Lesson, Student } from '@/rules/records/types';
import { sortLessons } from '@/rules/schedule/lesson';
import { getStudent, type Studio } from '@/rules/studio/studio';

import { getTerms } from './terms';

const filterUnmarked = weakMapMemoize(
  (students: readonly Student[], lessons: readonly Lesson[], today: Day): readonly Lesson[] =>
    lessons.filter(
      (lesson) =>
        lesson.status === 'scheduled' &&
        lesson.date < today &&
        getTerms(getStudent({ students }, lesson.studentId), getMonth(lesson.date)).feeType === 'hourly',
    ),
);

/** Lists the hourly lessons before `today` that are still scheduled, and therefore unbilled, oldest first. */
export function listUnmarkedLessons(studio: Studio, today: Day): Lesson[] {
  return sortLessons(
    Array.from(studio.lessons.values()).flatMap((lessons) => filterUnmarked(studio.students, lessons, today)),
  );
}
