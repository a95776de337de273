import { omit } from 'es-toolkit/object';

import type { Month } from '@/rules/calendar/types';
import type { Amount, Payment } from '@/rules/records/types';
import { deleteRecord, insertRecord, updateRecord } from '@/rules/studio/change';
import type { Command } from '@/rules/studio/command';
import { getPayment, getStudent, type PaymentKey } from '@/rules/studio/studio';

export type PaymentInput = Omit<Payment, 'id' | 'studentId'>;

export function addPayment(studentId: string, input: PaymentInput): Command {
  return (studio, { createId }) => {
    const student = getStudent(studio, studentId);
    return { payments: [insertRecord({ id: createId(), studentId: student.id, ...input })] };
  };
}

export function updatePayment(key: PaymentKey, input: PaymentInput): Command {
  return (studio) => ({ payments: [updateRecord(getPayment(studio, key), input)] });
}

export function deletePayment(key: PaymentKey): Command {
  return (studio) => ({ payments: [deleteRecord(getPayment(studio, key))] });
}

/** Overrides the fee of one month. An undefined `amount` clears the override. */
export function adjustMonth(studentId: string, month: Month, amount: Amount | undefined): Command {
  return (studio) => {
    const student = getStudent(studio, studentId);
    const otherMonths = omit(student.adjustedFees ?? {}, [month]);
    const adjustedFees = amount === undefined ? otherMonths : { ...otherMonths, [month]: amount };
    return { students: [updateRecord(student, { adjustedFees })] };
  };
}
