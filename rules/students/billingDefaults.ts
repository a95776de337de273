import { getDayOfMonth, getMaxDate, toDay } from '@/rules/calendar/days';
import { getMonth } from '@/rules/calendar/months';
import type { Day, Month } from '@/rules/calendar/types';
import { BILLING_DAY_RANGE } from '@/rules/records/limits';
import { listStudentRecords } from '@/rules/studio/monthIndex';
import type { Studio } from '@/rules/studio/studio';

export function getDefaultBillingDay(startDate: Day): number {
  return Math.min(getDayOfMonth(startDate), BILLING_DAY_RANGE.max);
}

/** Never precedes the month of `createdAt`, so that an old `startDate` creates no debt. */
export function getDefaultBillFrom(startDate: Day, createdAt: string): Month {
  return getMonth(getMaxDate(startDate, toDay(new Date(createdAt))));
}

/** Once this is true, `billFrom` no longer follows `startDate`. */
export function hasBillingHistory(studio: Studio, studentId: string): boolean {
  return (
    listStudentRecords(studio.payments, studentId).length > 0 ||
    listStudentRecords(studio.lessons, studentId).some((lesson) => lesson.status === 'completed')
  );
}
