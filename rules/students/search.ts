import { sortBy } from 'es-toolkit/array';
import { weakMapMemoize } from 'reselect';

import type { Student } from '@/rules/records/types';
import { normalizeForSearch } from '@/rules/text/characters';

export type StudentFilter = 'active' | 'archived';

const getSortKey = weakMapMemoize((student: Student): string => normalizeForSearch(student.name));

const getSearchText = weakMapMemoize(({ name, subject, parentName = '' }: Student): string =>
  normalizeForSearch(`${name} ${subject} ${parentName}`),
);

export const sortStudentsByName = weakMapMemoize((students: readonly Student[]): readonly Student[] =>
  sortBy(students, [getSortKey]),
);

/** Lists the archived students, or the active ones, by name. */
export const listStudents = weakMapMemoize(
  (students: readonly Student[], filter: StudentFilter): readonly Student[] =>
    sortStudentsByName(students).filter((student) => student.archived === (filter === 'archived')),
);

/** Keeps the students whose name, subject or parent name contain every word of `query`. */
export function searchStudents(students: readonly Student[], query: string): Student[] {
  const words = normalizeForSearch(query).split(' ');
  return students.filter((student) => words.every((word) => getSearchText(student).includes(word)));
}
