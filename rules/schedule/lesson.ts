import type { Day, Moment } from '@/rules/calendar/types';
import type { Lesson, LessonTiming } from '@/rules/records/types';
import type { CommandContext } from '@/rules/studio/command';

/** Creates a scheduled lesson without notes: a make-up if `slotId` is null, else a regular lesson. */
export function createLesson(
  studentId: string,
  slotId: string | null,
  { date, startTime, durationMin }: LessonTiming,
  { now, createId }: CommandContext,
): Lesson {
  return {
    id: createId(),
    studentId,
    slotId,
    date,
    startTime,
    durationMin,
    kind: slotId === null ? 'makeup' : 'regular',
    status: 'scheduled',
    progress: '',
    homework: '',
    special: '',
    updatedAt: now.timestamp,
  };
}

export function getOriginDate(lesson: Lesson): Day {
  return lesson.originDate ?? lesson.date;
}

export function hasNotes({ progress, homework, special }: Lesson): boolean {
  return progress !== '' || homework !== '' || special !== '';
}

/** An untouched lesson holds nothing entered by the teacher, so it can be deleted and regenerated. */
export function isUntouched(lesson: Lesson): boolean {
  return (
    lesson.kind === 'regular' && lesson.status === 'scheduled' && !lesson.originDate && !hasNotes(lesson)
  );
}

/** Tells whether the lesson has not started yet. */
export function isFuture(lesson: LessonTiming, now: Moment): boolean {
  return lesson.date > now.day || (lesson.date === now.day && lesson.startTime > now.time);
}

export function isUpcoming(lesson: Lesson, now: Moment): boolean {
  return lesson.status === 'scheduled' && isFuture(lesson, now);
}

export function compareStartTimes(first: LessonTiming, second: LessonTiming): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.startTime !== second.startTime) return first.startTime < second.startTime ? -1 : 1;
  return 0;
}

/** Sorts by start. Ties are broken by id, so that simultaneous lessons keep their order across edits. */
export function sortLessons(lessons: readonly Lesson[]): Lesson[] {
  return [...lessons].sort(
    (first, second) => compareStartTimes(first, second) || (first.id < second.id ? -1 : 1),
  );
}
