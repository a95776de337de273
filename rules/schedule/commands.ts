import type { Lesson, LessonNotes, LessonStatus, LessonTiming } from '@/rules/records/types';
import { deleteRecord, insertRecord, updateRecord } from '@/rules/studio/change';
import type { Command } from '@/rules/studio/command';
import { getLesson, getStudent, type LessonKey } from '@/rules/studio/studio';

import { compareStartTimes, createLesson, getOriginDate } from './lesson';

export interface LessonInput extends LessonTiming, LessonNotes {
  status: LessonStatus;
}

export interface MakeupInput extends LessonTiming {
  studentId: string;
}

export const NEXT_STATUS: Record<LessonStatus, LessonStatus> = {
  scheduled: 'completed',
  completed: 'cancelled',
  cancelled: 'scheduled',
};

export function updateLesson(key: LessonKey, input: Partial<LessonInput>): Command {
  return (studio, { now }) => {
    const lesson = getLesson(studio, key);
    const updated: Lesson = { ...lesson, ...input, updatedAt: now.timestamp };
    const isMoved = compareStartTimes(lesson, updated) !== 0 || lesson.durationMin !== updated.durationMin;
    if (isMoved && lesson.kind === 'regular') updated.originDate = getOriginDate(lesson);
    return { lessons: [updateRecord(lesson, updated)] };
  };
}

export function cycleLessonStatus(key: LessonKey): Command {
  return (studio, context) => {
    const status = NEXT_STATUS[getLesson(studio, key).status];
    return updateLesson(key, { status })(studio, context);
  };
}

export function completeLessons(keys: readonly LessonKey[]): Command {
  return (studio, context) => ({
    lessons: keys.flatMap((key) => updateLesson(key, { status: 'completed' })(studio, context).lessons ?? []),
  });
}

export function addMakeup({ studentId, ...timing }: MakeupInput): Command {
  return (studio, context) => {
    const student = getStudent(studio, studentId);
    return { lessons: [insertRecord(createLesson(student.id, null, timing, context))] };
  };
}

export function deleteMakeup(key: LessonKey): Command {
  return (studio) => {
    const lesson = getLesson(studio, key);
    if (lesson.kind !== 'makeup') {
      throw new Error(`Lesson "${lesson.id}" has kind "${lesson.kind}", expected "makeup"`);
    }
    return { lessons: [deleteRecord(lesson)] };
  };
}
