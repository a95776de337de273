import * as v from 'valibot';

import type { Day } from '@/rules/calendar/types';
import type { PaymentInput } from '@/rules/fees/commands';
import type { Statement } from '@/rules/fees/statement';
import type { MoneyFormat } from '@/rules/money/currency';
import { formatAmountInput } from '@/rules/money/formatAmount';
import { type Amount, type Payment, PAYMENT_METHODS } from '@/rules/records/types';

import { createAmountInput, dayInput, monthInput, noteInput } from './inputSchemas';

export type PaymentFormValues = Omit<PaymentInput, 'amount'> & { amount: string };

export function createPaymentFormSchema(
  format: MoneyFormat,
): v.GenericSchema<PaymentFormValues, PaymentInput> {
  return v.object({
    amount: v.pipe(createAmountInput(format), v.minValue(1, 'A payment must be more than zero.')),
    paidOn: dayInput,
    method: v.picklist(PAYMENT_METHODS),
    periodMonth: monthInput,
    note: noteInput,
  });
}

export function createAdjustmentFormSchema(
  format: MoneyFormat,
): v.GenericSchema<{ amount: string }, { amount: Amount }> {
  return v.object({ amount: createAmountInput(format) });
}

export function getNewPaymentValues(
  statement: Statement,
  today: Day,
  format: MoneyFormat,
): PaymentFormValues {
  return {
    amount: statement.remaining > 0 ? formatAmountInput(statement.remaining, format) : '',
    paidOn: today,
    method: 'cash',
    periodMonth: statement.month,
    note: '',
  };
}

export function getPaymentValues(payment: Payment, format: MoneyFormat): PaymentFormValues {
  const { amount, paidOn, method, periodMonth, note } = payment;
  return { amount: formatAmountInput(amount, format), paidOn, method, periodMonth, note };
}
