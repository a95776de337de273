import { uniqBy } from 'es-toolkit/array';

import { getWeekday } from '@/rules/calendar/days';
import { COLLECTION_NAMES, type Lesson, type Slot } from '@/rules/records/types';
import { getOriginDate } from '@/rules/schedule/lesson';
import { type Change, type Identified, insertRecord } from '@/rules/studio/change';

import { mapTables, TABLE_NAMES, type TableName } from './layout';
import type { Page } from './table';

export interface Salvage {
  intactPages: Record<TableName, Page[]>;
  /** Pages that hold an orphaned or duplicate record. They are quarantined whole. */
  rejectedKeys: string[];
  /** Inserts the valid records of the rejected pages, and the slots that lessons refer to. */
  change: Change;
}

function createOrphanCheck(
  studentIds: ReadonlySet<string>,
): (record: Identified & { studentId?: string }) => boolean {
  return ({ studentId }) => studentId !== undefined && !studentIds.has(studentId);
}

export function listTablesWithOrphans(pages: Record<TableName, Page[]>): TableName[] {
  const isOrphan = createOrphanCheck(
    new Set(pages.students.flatMap((page) => page.records).map(({ id }) => id)),
  );
  return TABLE_NAMES.filter((name) => pages[name].some((page) => page.records.some(isOrphan)));
}

/** Recreates each missing slot as a closed one, so that an export of the salvaged records can be imported. */
function recreateMissingSlots(lessons: Lesson[], slotIds: ReadonlySet<string>): Slot[] {
  return uniqBy(lessons, (lesson) => lesson.slotId).flatMap((lesson) => {
    const { slotId, studentId, startTime, durationMin } = lesson;
    if (slotId === null || slotIds.has(slotId)) return [];
    const day = getOriginDate(lesson);
    return {
      id: slotId,
      studentId,
      weekday: getWeekday(day),
      startTime,
      durationMin,
      validFrom: day,
      validTo: day,
    };
  });
}

/** Restores unique ids and referential integrity among the pages that survived damage. */
export function salvagePages(pages: Record<TableName, Page[]>): Salvage {
  const intactPages = mapTables<Page[]>(() => []);
  const inserts = mapTables<Identified[]>(() => []);
  const keptIds = mapTables(() => new Set<string>());
  const rejectedKeys: string[] = [];

  // "students" is the first table, so `keptIds.students` is complete before a reference to it is checked.
  const isOrphan = createOrphanCheck(keptIds.students);

  for (const name of TABLE_NAMES) {
    for (const page of pages[name]) {
      const validRecords = page.records.filter(
        (record) => !isOrphan(record) && !keptIds[name].has(record.id),
      );
      validRecords.forEach((record) => keptIds[name].add(record.id));
      if (validRecords.length === page.records.length) {
        intactPages[name].push(page);
      } else {
        rejectedKeys.push(page.key);
        inserts[name].push(...validRecords);
      }
    }
  }

  const lessons = [...intactPages.lessons.flatMap((page) => page.records), ...inserts.lessons] as Lesson[];
  inserts.slots.push(...recreateMissingSlots(lessons, keptIds.slots));

  const change = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, inserts[name].map(insertRecord)]));
  return { intactPages, rejectedKeys, change };
}
