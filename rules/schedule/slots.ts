import { sortBy } from 'es-toolkit/array';

import { listWeekdays, shiftDay } from '@/rules/calendar/days';
import type { Day } from '@/rules/calendar/types';
import type { Slot } from '@/rules/records/types';
import { deleteRecord, insertRecord, updateRecord } from '@/rules/studio/change';
import type { Command } from '@/rules/studio/command';
import { filterByStudent, listStudentRecords } from '@/rules/studio/monthIndex';
import type { Studio } from '@/rules/studio/studio';

import { isFuture, isUntouched } from './lesson';

export type SlotTiming = Pick<Slot, 'weekday' | 'startTime' | 'durationMin'>;

export function listOpenSlots(studio: Studio, studentId: string): Slot[] {
  return filterByStudent(studio.slots, studentId).filter((slot) => !slot.validTo);
}

/** Lists the student's open slots in the order of the teacher's week. */
export function listWeeklySlots(studio: Studio, studentId: string): Slot[] {
  const weekdays = listWeekdays(studio.settings.weekStart);
  return sortBy(listOpenSlots(studio, studentId), [(slot) => weekdays.indexOf(slot.weekday), 'startTime']);
}

/** Returns the duration of the student's first weekly slot, else the default duration. */
export function getUsualDuration(studio: Studio, studentId: string): number {
  return listWeeklySlots(studio, studentId)[0]?.durationMin ?? studio.settings.defaultDuration;
}

function areTimingsEqual(first: SlotTiming, second: SlotTiming): boolean {
  return (
    first.weekday === second.weekday &&
    first.startTime === second.startTime &&
    first.durationMin === second.durationMin
  );
}

/** Pairs each open slot with at most one equal timing, and returns the unpaired ones of both sides. */
function diffSlots(openSlots: Slot[], timings: SlotTiming[]): { removed: Slot[]; added: SlotTiming[] } {
  const removed = [...openSlots];
  const added: SlotTiming[] = [];
  for (const timing of timings) {
    const matchIndex = removed.findIndex((slot) => areTimingsEqual(slot, timing));
    if (matchIndex === -1) added.push(timing);
    else removed.splice(matchIndex, 1);
  }
  return { removed, added };
}

/** Makes `timings` the student's open slots. Unchanged slots are left alone; added ones start on `validFrom`. */
export function replaceSlots(studentId: string, timings: SlotTiming[], validFrom: Day): Command {
  return (studio, { now, createId }) => {
    const { removed, added } = diffSlots(listOpenSlots(studio, studentId), timings);
    const obsoleteLessons = listStudentRecords(studio.lessons, studentId).filter(
      (lesson) =>
        removed.some((slot) => slot.id === lesson.slotId) && isFuture(lesson, now) && isUntouched(lesson),
    );
    return {
      slots: [
        ...removed.map((slot) => updateRecord(slot, { validTo: shiftDay(now.day, -1) })),
        ...added.map((timing) => insertRecord({ id: createId(), studentId, ...timing, validFrom })),
      ],
      lessons: obsoleteLessons.map(deleteRecord),
    };
  };
}

/** Counts the lessons from `today` on that remain in `after` although their slot was closed since `before`. */
export function countKeptLessons(before: Studio, after: Studio, studentId: string, today: Day): number {
  const isOpenIn = (studio: Studio, slotId: string | null): boolean =>
    listOpenSlots(studio, studentId).some((slot) => slot.id === slotId);
  return listStudentRecords(after.lessons, studentId).filter(
    ({ date, slotId }) => date >= today && isOpenIn(before, slotId) && !isOpenIn(after, slotId),
  ).length;
}
