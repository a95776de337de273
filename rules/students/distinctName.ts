import { weakMapMemoize } from 'reselect';

import type { Student } from '@/rules/records/types';
import { groupBy } from '@/rules/studio/groupBy';

const groupByName = weakMapMemoize((students: readonly Student[]) =>
  groupBy(students, (student) => student.name),
);

/** Returns the student's name, with their subject if a student of the same name takes a different one. */
export function getDistinctName(students: readonly Student[], { name, subject }: Student): string {
  const hasNamesake = groupByName(students)
    .get(name)
    ?.some((other) => other.subject !== subject);
  return hasNamesake && subject ? `${name} (${subject})` : name;
}
