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

/** Lists the first month of each change of terms, in ascending order. */
export function listFeeChangeMonths(student: Student): Month[] {
  return (student.earlierFees ?? []).map(({ through }) => shiftMonth(through, 1)).sort();
}

/** Returns the first month of the student's own terms, if they replace earlier ones in `thisMonth` or later. */
export function findPendingFeeMonth(student: Student, thisMonth: Month): Month | undefined {
  return listFeeChangeMonths(student)
    .filter((month) => month >= thisMonth)
    .at(-1);
}

/** Returns the `earlierFees` under which the student's own terms start in `toMonth` instead of `fromMonth`. */
export function moveFeeChange(student: Student, fromMonth: Month, toMonth: Month): EarlierFeeTerms[] {
  if (toMonth <= fromMonth) return freezeTermsBefore(student, toMonth);
  const previousThrough = shiftMonth(fromMonth, -1);
  return (student.earlierFees ?? []).map((terms) =>
    terms.through === previousThrough ? { ...terms, through: shiftMonth(toMonth, -1) } : terms,
  );
}
