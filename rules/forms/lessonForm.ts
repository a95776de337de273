import * as v from 'valibot';

import type { Time } from '@/rules/calendar/types';
import { type Lesson, LESSON_STATUSES } from '@/rules/records/types';

import { dayInput, durationInput, noteInput, timeInput } from './inputSchemas';

export const DEFAULT_START_TIME: Time = '16:00';

export const timingFormSchema = v.object({
  date: dayInput,
  startTime: timeInput,
  durationMin: durationInput,
});
export type TimingFormValues = v.InferInput<typeof timingFormSchema>;

export const makeupFormSchema = v.object({
  studentId: v.pipe(v.string(), v.nonEmpty('Choose a student.')),
  ...timingFormSchema.entries,
});

export const lessonFormSchema = v.object({
  status: v.picklist(LESSON_STATUSES),
  progress: noteInput,
  homework: noteInput,
  special: noteInput,
  ...timingFormSchema.entries,
});

export type LessonFormValues = v.InferInput<typeof lessonFormSchema>;

export function getLessonValues(lesson: Lesson): LessonFormValues {
  const { status, progress, homework, special, date, startTime, durationMin } = lesson;
  return { status, progress, homework, special, date, startTime, durationMin: String(durationMin) };
}
