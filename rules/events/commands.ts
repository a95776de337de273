import type { StudentEvent } from '@/rules/records/types';
import { deleteRecord, insertRecord, updateRecord } from '@/rules/studio/change';
import type { Command } from '@/rules/studio/command';
import { getRecord, getStudent } from '@/rules/studio/studio';

export type EventInput = Pick<StudentEvent, 'title' | 'type' | 'date'>;

export function addEvent(studentId: string, input: EventInput): Command {
  return (studio, { createId }) => {
    const student = getStudent(studio, studentId);
    return { events: [insertRecord({ id: createId(), studentId: student.id, ...input })] };
  };
}

export function updateEvent(eventId: string, input: EventInput): Command {
  return (studio) => ({ events: [updateRecord(getRecord(studio.events, eventId), input)] });
}

export function deleteEvent(event: StudentEvent): Command {
  return () => ({ events: [deleteRecord(event)] });
}
