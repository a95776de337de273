import { mapValues } from 'es-toolkit/object';

import { MAX_AMOUNT } from '@/rules/records/limits';
import type { Amount, Student } from '@/rules/records/types';
import { updateRecord } from '@/rules/studio/change';
import type { Command } from '@/rules/studio/command';
import { listAllRecords } from '@/rules/studio/monthIndex';
import type { Studio } from '@/rules/studio/studio';

import { getDecimalCount } from './currency';

/** Returns how many more decimals `currency` has than the studio's current one. */
export function getDecimalShift(studio: Studio, currency: string): number {
  return getDecimalCount(currency) - getDecimalCount(studio.settings.currency);
}

function shiftAmount(amount: Amount, decimalShift: number): Amount {
  // Dividing by 100 is exact at the halves; multiplying by 0.01 is not.
  return decimalShift >= 0 ? amount * 10 ** decimalShift : Math.round(amount / 10 ** -decimalShift);
}

function listStudentAmounts({ feeAmount, earlierFees = [], adjustedFees = {} }: Student): Amount[] {
  return [feeAmount, ...earlierFees.map((terms) => terms.feeAmount), ...Object.values(adjustedFees)];
}

/** Tells whether every stored amount stays within `MAX_AMOUNT` in `currency`. */
export function canChangeCurrency(studio: Studio, currency: string): boolean {
  const decimalShift = getDecimalShift(studio, currency);
  return [
    ...studio.students.flatMap(listStudentAmounts),
    ...listAllRecords(studio.payments).map((payment) => payment.amount),
  ].every((amount) => shiftAmount(amount, decimalShift) <= MAX_AMOUNT);
}

/** Changes the currency and keeps each amount's face value: 200 stays 200. */
export function changeCurrency(currency: string): Command {
  return (studio) => {
    const settings = { ...studio.settings, currency };
    const decimalShift = getDecimalShift(studio, currency);
    if (decimalShift === 0) return { settings };
    if (!canChangeCurrency(studio, currency)) {
      throw new RangeError(`An amount exceeds MAX_AMOUNT (${MAX_AMOUNT}) in currency "${currency}"`);
    }

    const rescaleAmount = (amount: Amount): Amount => shiftAmount(amount, decimalShift);
    return {
      settings,
      students: studio.students.map((student) =>
        updateRecord(student, {
          feeAmount: rescaleAmount(student.feeAmount),
          earlierFees: student.earlierFees?.map((terms) => ({
            ...terms,
            feeAmount: rescaleAmount(terms.feeAmount),
          })),
          adjustedFees: student.adjustedFees && mapValues(student.adjustedFees, rescaleAmount),
        }),
      ),
      payments: listAllRecords(studio.payments).map((payment) =>
        updateRecord(payment, { amount: rescaleAmount(payment.amount) }),
      ),
    };
  };
}
