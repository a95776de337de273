import { getMaxDate } from '@/rules/calendar/days';
import { getDayInMonth, getMonth } from '@/rules/calendar/months';
import type { Day, Moment, Month } from '@/rules/calendar/types';
import { addPayment } from '@/rules/fees/commands';
import { computeStatement } from '@/rules/fees/statement';
import { areTermsEqual, findPendingFeeMonth, freezeTermsBefore, moveFeeChange } from '@/rules/fees/terms';
import type { FeeTerms, Student } from '@/rules/records/types';
import { generateMissingLessons, getWindowEnd } from '@/rules/schedule/generateLessons';
import { isUntouched } from '@/rules/schedule/lesson';
import { listOpenSlots, replaceSlots, type SlotTiming } from '@/rules/schedule/slots';
import { deleteRecord, insertRecord, updateRecord } from '@/rules/studio/change';
import { chainCommands, type Command } from '@/rules/studio/command';
import { listStudentRecords } from '@/rules/studio/monthIndex';
import { getStudent } from '@/rules/studio/studio';

export type StudentFields = FeeTerms &
  Pick<Student, 'name' | 'subject' | 'parentName' | 'parentPhone' | 'memo' | 'startDate' | 'billFrom'>;

export interface StudentInput {
  fields: StudentFields;
  slots: SlotTiming[];
  /** For an update: the first month of the terms in `fields`, if they changed or are pending. */
  feeChangeMonth: Month;
  /** For a new student: record this month's fee as paid, if it would be overdue at once. */
  isAlreadyPaid: boolean;
}

function createStudent(id: string, fields: StudentFields, now: Moment): Student {
  return { id, ...fields, archived: false, createdAt: now.timestamp };
}

/** Tells whether a student added now with these fields would have this month's fee outstanding. */
export function isOverdueOnEntry(
  fields: FeeTerms & Pick<Student, 'startDate' | 'billFrom'>,
  now: Moment,
): boolean {
  const student = createStudent('', { name: '', subject: '', memo: '', ...fields }, now);
  return computeStatement(student, getMonth(now.day), [], [], now.day).outstanding > 0;
}

export function addStudent({ fields, slots, isAlreadyPaid }: StudentInput): Command {
  return (studio, context) => {
    const { now, createId } = context;
    const student = createStudent(createId(), fields, now);
    const thisMonth = getMonth(now.day);
    const commands: Command[] = [
      () => ({ students: [insertRecord(student)] }),
      replaceSlots(student.id, slots, getMaxDate(student.startDate, getDayInMonth(thisMonth, 1))),
      generateMissingLessons(student.id),
    ];
    if (isAlreadyPaid && isOverdueOnEntry(fields, now)) {
      commands.push(
        addPayment(student.id, {
          amount: student.feeAmount,
          paidOn: now.day,
          method: 'other',
          periodMonth: thisMonth,
          note: '',
        }),
      );
    }
    return chainCommands(...commands)(studio, context);
  };
}

/** Updates the lessons and slots for a new start date. Must run before the student record is updated. */
function moveStartDate(studentId: string, startDate: Day): Command {
  return (studio, { now }) => {
    const previousStartDate = getStudent(studio, studentId).startDate;
    if (startDate === previousStartDate) return {};

    const validFrom = getMaxDate(startDate, now.day);
    const slotsToExtend = listOpenSlots(studio, studentId).filter(
      (slot) => startDate < previousStartDate && validFrom < slot.validFrom,
    );
    const windowEnd = getWindowEnd(startDate, now.day);
    const obsoleteLessons = listStudentRecords(studio.lessons, studentId).filter(
      (lesson) => (lesson.date < startDate || lesson.date > windowEnd) && isUntouched(lesson),
    );
    return {
      slots: slotsToExtend.map((slot) => updateRecord(slot, { validFrom })),
      lessons: obsoleteLessons.map(deleteRecord),
    };
  };
}

function computeEarlierFees(student: Student, input: StudentInput, thisMonth: Month): Student['earlierFees'] {
  if (!areTermsEqual(student, input.fields)) return freezeTermsBefore(student, input.feeChangeMonth);
  const pendingMonth = findPendingFeeMonth(student, thisMonth);
  return pendingMonth ? moveFeeChange(student, pendingMonth, input.feeChangeMonth) : student.earlierFees;
}

function updateStudentFields(studentId: string, input: StudentInput): Command {
  return (studio, { now }) => {
    const student = getStudent(studio, studentId);
    const earlierFees = computeEarlierFees(student, input, getMonth(now.day));
    return { students: [updateRecord(student, { ...input.fields, earlierFees })] };
  };
}

export function updateStudent(studentId: string, input: StudentInput): Command {
  return (studio, context) =>
    chainCommands(
      // A closed slot generates nothing, so any gap is filled before slots are replaced.
      generateMissingLessons(studentId),
      moveStartDate(studentId, input.fields.startDate),
      updateStudentFields(studentId, input),
      replaceSlots(studentId, input.slots, context.now.day),
      generateMissingLessons(studentId),
    )(studio, context);
}
