import { uniq } from 'es-toolkit/array';

import { DAYS_PER_WEEK, getMaxDate, getWeekday, shiftDay } from '@/rules/calendar/days';
import { formatDay, formatTimeRange, formatWeekday } from '@/rules/calendar/format';
import { listWeekdayOccurrences } from '@/rules/calendar/months';
import { MINUTES_PER_DAY, toMinutes } from '@/rules/calendar/times';
import type { Day } from '@/rules/calendar/types';
import type { Lesson, LessonTiming } from '@/rules/records/types';
import { getStudent, type Studio } from '@/rules/studio/studio';

import { getWindowEnd } from './generateLessons';
import { listLessonsOnDay } from './queries';
import type { SlotTiming } from './slots';

type TimeSpan = Pick<LessonTiming, 'startTime' | 'durationMin'>;

/** A slot in the student form, with the rest of the form that it is checked against. */
export interface SlotDraft {
  timing: SlotTiming;
  otherTimings: SlotTiming[];
  studentId: string | undefined;
  startDate: Day;
}

/** A lesson can run past midnight, so the adjacent days are checked too. */
const DAY_OFFSETS = [-1, 0, 1];

/** `second` starts `dayOffset` days after the day of `first`. Spans that only touch do not overlap. */
function areSpansOverlapping(first: TimeSpan, second: TimeSpan, dayOffset: number): boolean {
  const firstStart = toMinutes(first.startTime);
  const secondStart = toMinutes(second.startTime) + dayOffset * MINUTES_PER_DAY;
  return firstStart < secondStart + second.durationMin && secondStart < firstStart + first.durationMin;
}

function areSlotsOverlapping(first: SlotTiming, second: SlotTiming): boolean {
  return DAY_OFFSETS.some(
    (dayOffset) =>
      (first.weekday + dayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK === second.weekday &&
      areSpansOverlapping(first, second, dayOffset),
  );
}

function listOverlappingLessons(studio: Studio, timing: LessonTiming): Lesson[] {
  return DAY_OFFSETS.flatMap((dayOffset) =>
    listLessonsOnDay(studio, shiftDay(timing.date, dayOffset)).filter(
      (lesson) => lesson.status !== 'cancelled' && areSpansOverlapping(timing, lesson, dayOffset),
    ),
  );
}

function isAtSlotTime(lesson: Lesson): boolean {
  return lesson.kind === 'regular' && !lesson.originDate;
}

function describeOverlap(name: string, dayLabel: string, { startTime, durationMin }: TimeSpan): string {
  return `Overlaps ${name}, ${dayLabel} ${formatTimeRange(startTime, durationMin)}.`;
}

/** Returns one warning for each lesson that `timing` overlaps, other than the lesson `ownLessonId`. */
export function listLessonWarnings(studio: Studio, timing: LessonTiming, ownLessonId?: string): string[] {
  return listOverlappingLessons(studio, timing)
    .filter((lesson) => lesson.id !== ownLessonId)
    .map((lesson) =>
      describeOverlap(getStudent(studio, lesson.studentId).name, formatDay(lesson.date, 'short'), lesson),
    );
}

/** Returns the warnings for a slot over the coming window. A weekly overlap is reported once. */
export function listSlotWarnings(studio: Studio, draft: SlotDraft, today: Day): string[] {
  const { timing, otherTimings, studentId, startDate } = draft;
  const days = listWeekdayOccurrences(
    timing.weekday,
    getMaxDate(startDate, today),
    getWindowEnd(startDate, today),
  );

  const lessonWarnings = days
    .flatMap((date) => listOverlappingLessons(studio, { ...timing, date }))
    // The student's own weekly lessons are represented by `otherTimings`.
    .filter((lesson) => lesson.studentId !== studentId || !isAtSlotTime(lesson))
    .map((lesson) => {
      const dayLabel = isAtSlotTime(lesson)
        ? formatWeekday(getWeekday(lesson.date), 'long')
        : formatDay(lesson.date, 'short');
      return describeOverlap(getStudent(studio, lesson.studentId).name, dayLabel, lesson);
    });
  const slotWarnings = otherTimings
    .filter((other) => areSlotsOverlapping(timing, other))
    .map((other) =>
      describeOverlap('this student’s other slot', formatWeekday(other.weekday, 'long'), other),
    );

  return uniq([...lessonWarnings, ...slotWarnings]);
}
