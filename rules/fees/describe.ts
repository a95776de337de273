import { formatDuration, formatMonth } from '@/rules/calendar/format';
import type { Month } from '@/rules/calendar/types';
import type { AmountFormatter } from '@/rules/money/formatAmount';
import type { FeeTerms, Student } from '@/rules/records/types';

import type { Statement } from './statement';
import { getTerms, listFeeChangeMonths } from './terms';

function describeTerms(terms: FeeTerms, formatAmount: AmountFormatter): string {
  const amount = formatAmount(terms.feeAmount);
  return terms.feeType === 'hourly'
    ? `${amount} an hour`
    : `${amount} a month, due on day ${terms.billingDay}`;
}

/** Describes the terms of `month`, followed by each later change of terms. */
export function describeFees(student: Student, month: Month, formatAmount: AmountFormatter): string[] {
  const laterChanges = listFeeChangeMonths(student)
    .filter((start) => start > month)
    .map((start) => `From ${formatMonth(start)}: ${describeTerms(getTerms(student, start), formatAmount)}`);
  return [describeTerms(getTerms(student, month), formatAmount), ...laterChanges];
}

/** Explains how a statement's due amount came about: "2 h 30 min at ₩30,000". */
export function describeCharge(
  { terms, charge, adjustment }: Statement,
  formatAmount: AmountFormatter,
): string {
  if (adjustment === 0) return 'Month off';
  if (adjustment !== undefined) return `Adjusted from ${formatAmount(charge.expected)}`;
  if (terms.feeType === 'monthly') return charge.due > 0 ? 'Monthly fee' : 'No fee this month';

  const taught = `${formatDuration(charge.completedMinutes)} at ${formatAmount(terms.feeAmount)}`;
  if (charge.scheduledMinutes === 0) return taught;
  return `${taught} · ${formatDuration(charge.scheduledMinutes)} still scheduled`;
}
