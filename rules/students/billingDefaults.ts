import { getDayOfMonth, getMaxDate, toDay } from '@/rules/calendar/days';
import { getMonth } from '@/rules/calendar/months';
import type { Day, Month } from '@/rules/calendar/types';
import { getBillFrom } from '@/rules/fees/terms';
import { BILLING_DAY_RANGE } from '@/rules/records/limits';
import type { Student } from '@/rules/records/types';
import { listStudentRecords } from '@/rules/studio/monthIndex';
import type { Studio } from '@/rules/studio/studio';

export function getDefaultBillingDay(startDate: Day): number {
  return Math.min(getDayOfMonth(startDate), BILLING_DAY_RANGE.max);
}

/** Never precedes the month of `createdAt`, so that an old `startDate` creates no debt. */
export function getDefaultBillFrom(startDate: Day, createdAt: string): Month {
  return getMonth(getMaxDate(startDate, toDay(new Date(createdAt))));
}

function hasBillingHistory(studio: Studio, studentId: string): boolean {
  return (
    listStudentRecords(studio.payments, studentId).length > 0 ||
    listStudentRecords(studio.lessons, studentId).some((lesson) => lesson.status === 'completed')
  );
}

/** `billFrom` follows a changed start date until the student has a payment or a completed lesson. */
export function getBillFromForStartDate(studio: Studio, student: Student, startDate: Day): Month {
  if (startDate === student.startDate || hasBillingHistory(studio, student.id)) return getBillFrom(student);
  return getDefaultBillFrom(startDate, student.createdAt);
}
