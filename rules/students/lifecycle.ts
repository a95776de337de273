import { getMonth, listMonths } from '@/rules/calendar/months';
import { adjustMonth } from '@/rules/fees/commands';
import { getTerms } from '@/rules/fees/terms';
import { generateMissingLessons } from '@/rules/schedule/generateLessons';
import { isFuture, isUntouched } from '@/rules/schedule/lesson';
import { listOpenSlots } from '@/rules/schedule/slots';
import { deleteRecord, updateRecord } from '@/rules/studio/change';
import { chainCommands, type Command } from '@/rules/studio/command';
import { filterByStudent, listStudentRecords } from '@/rules/studio/monthIndex';
import { getStudent } from '@/rules/studio/studio';

export interface ArchiveOptions {
  waiveThisMonth: boolean;
}

/** Makes this month a month off, or no longer one. Any other adjustment is replaced only by a waiver. */
function applyWaiver(studentId: string, { waiveThisMonth }: ArchiveOptions): Command {
  return (studio, context) => {
    const thisMonth = getMonth(context.now.day);
    const isWaived = getStudent(studio, studentId).adjustedFees?.[thisMonth] === 0;
    if (waiveThisMonth === isWaived) return {};
    return adjustMonth(studentId, thisMonth, waiveThisMonth ? 0 : undefined)(studio, context);
  };
}

function markArchived(studentId: string): Command {
  return (studio, { now }) => ({
    students: [updateRecord(getStudent(studio, studentId), { archived: true, archivedOn: now.day })],
    lessons: listStudentRecords(studio.lessons, studentId)
      .filter((lesson) => isFuture(lesson, now) && isUntouched(lesson))
      .map(deleteRecord),
  });
}

function markRestored(studentId: string): Command {
  return (studio, { now }) => {
    const student = getStudent(studio, studentId);
    const monthsBetween = listMonths(getMonth(student.archivedOn ?? now.day), getMonth(now.day)).slice(1, -1);
    const adjustedFees = { ...student.adjustedFees };
    for (const month of monthsBetween) {
      if (getTerms(student, month).feeType === 'monthly') adjustedFees[month] ??= 0;
    }
    return {
      students: [updateRecord(student, { archived: false, archivedOn: undefined, adjustedFees })],
      slots: listOpenSlots(studio, studentId).map((slot) => updateRecord(slot, { validFrom: now.day })),
    };
  };
}

export function archiveStudent(studentId: string, options: ArchiveOptions): Command {
  return chainCommands(
    generateMissingLessons(studentId),
    markArchived(studentId),
    applyWaiver(studentId, options),
  );
}

export function restoreStudent(studentId: string, options: ArchiveOptions): Command {
  return chainCommands(
    markRestored(studentId),
    applyWaiver(studentId, options),
    generateMissingLessons(studentId),
  );
}

/** Deletes the student with every record that refers to them. */
export function deleteStudent(studentId: string): Command {
  return (studio) => ({
    students: [deleteRecord(getStudent(studio, studentId))],
    slots: filterByStudent(studio.slots, studentId).map(deleteRecord),
    lessons: listStudentRecords(studio.lessons, studentId).map(deleteRecord),
    payments: listStudentRecords(studio.payments, studentId).map(deleteRecord),
    events: filterByStudent(studio.events, studentId).map(deleteRecord),
  });
}
