import { useState } from 'react';

import type { Lesson, Student } from '@/rules/records/types';
import { findLesson, findStudent, type LessonKey } from '@/rules/studio/studio';

import { useAppStore } from './useAppStore';

/** Returns `record`, or its value at mount once it is deleted, so that its screen can render while it closes. */
function useRetainedRecord<Item>(record: Item | undefined): Item {
  const [initialRecord] = useState(record);
  const retainedRecord = record ?? initialRecord;
  if (!retainedRecord) throw new Error('useRetainedRecord: record is undefined at mount');
  return retainedRecord;
}

export function useStudent(studentId: string): Student {
  return useRetainedRecord(useAppStore((state) => findStudent(state.studio, studentId)));
}

export function useLesson(key: LessonKey): Lesson {
  return useRetainedRecord(useAppStore((state) => findLesson(state.studio, key)));
}
