import { getMonth, shiftMonth } from '@/rules/calendar/months';
import type { Month } from '@/rules/calendar/types';
import type { EarlierFeeTerms, FeeTerms, Student } from '@/rules/records/types';

export function getBillFrom(student: Student): Month {
  return student.billFrom ?? getMonth(student.startDate);
}

/** Tells whether `month` lies from `billFrom` through the month of `archivedOn`. */
export function isInBillingPeriod(student: Student, month: Month): boolean {
  if (student.archived && student.archivedOn && month > getMonth(student.archivedOn)) return false;
  return month >= getBillFrom(student);
}

/** Returns the `earlierFees` entry with the smallest `through` not before `month`, else the student's own terms. */
export function getTerms(student: Student, month: Month): FeeTerms {
  let match: EarlierFeeTerms | undefined;
  student.earlierFees?.forEach((terms) => {
    if (terms.through >= month && (!match || terms.through < match.through)) match = terms;
  });
  return match ?? student;
}

export function areTermsEqual(first: FeeTerms, second: FeeTerms): boolean {
  return (
    first.feeType === second.feeType &&
    first.feeAmount === second.feeAmount &&
    first.billingDay === second.billingDay
  );
}

/** Returns the `earlierFees` that preserve the terms of every month before `month`, and of no later one. */
export function freezeTermsBefore(student: Student, month: Month): EarlierFeeTerms[] {
  const through = shiftMonth(month, -1);
  const { feeType, feeAmount, billingDay } = getTerms(student, through);
  const olderTerms = (student.earlierFees ?? []).filter((terms) => terms.through < through);
  return [...olderTerms, { through, feeType, feeAmount, billingDay }];
}
