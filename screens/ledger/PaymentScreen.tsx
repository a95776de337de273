import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '@/components/form/AmountField';
import { FormField } from '@/components/form/FormField';
import { FormScreen } from '@/components/form/FormScreen';
import { MonthField } from '@/components/form/MonthField';
import { PAYMENT_METHOD_LABELS } from '@/components/labels';
import { StudentCard } from '@/components/StudentCard';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { toChoices } from '@/components/ui/RadioGroup';
import { TextField } from '@/components/ui/TextField';
import { useActions, useStudio, useToday } from '@/hooks/useAppStore';
import { useAmountFormatter, useMoneyFormat } from '@/hooks/useMoney';
import { useStudent } from '@/hooks/useRetainedRecord';
import { updateFieldDefault, useSchemaForm } from '@/hooks/useSchemaForm';
import { formatMonth } from '@/rules/calendar/format';
import type { Month } from '@/rules/calendar/types';
import { addPayment, deletePayment, type PaymentInput, updatePayment } from '@/rules/fees/commands';
import { getStatement } from '@/rules/fees/statement';
import {
  createPaymentFormSchema,
  getNewPaymentValues,
  getPaymentValues,
  type PaymentFormValues,
} from '@/rules/forms/paymentForm';
import type { RootScreenProps } from '@/screens/routes';

const METHOD_CHOICES = toChoices(PAYMENT_METHOD_LABELS);

export function PaymentScreen({ route }: RootScreenProps<'Payment'>): ReactNode {
  const { studentId, month: initialMonth, payment } = route.params;
  const studio = useStudio();
  const student = useStudent(studentId);
  const today = useToday();
  const format = useMoneyFormat();
  const formatAmount = useAmountFormatter();
  const { runCommand } = useActions();

  function getDefaultValues(month: Month): PaymentFormValues {
    if (payment) return getPaymentValues(payment, format);
    return getNewPaymentValues(getStatement(studio, student, month, today), today, format);
  }

  const form = useSchemaForm(createPaymentFormSchema(format), getDefaultValues(initialMonth));
  const { control } = form;
  const periodMonth = useWatch({ control, name: 'periodMonth' });
  const { remaining } = getStatement(studio, student, periodMonth, today);

  function selectPeriod(month: Month): void {
    updateFieldDefault(form, 'amount', getDefaultValues(month).amount);
    form.setValue('periodMonth', month, { shouldDirty: true, shouldValidate: true });
  }

  function savePayment(input: PaymentInput): Promise<boolean> {
    const command = payment ? updatePayment(payment, input) : addPayment(studentId, input);
    // The toast has no amount, because it can outlast a tap on the eye.
    return runCommand(command, 'Payment saved');
  }

  const deletion = payment && {
    label: 'Delete payment',
    message: `${formatAmount(payment.amount)} will no longer count as received for ${formatMonth(payment.periodMonth)}.`,
    onDelete: () => runCommand(deletePayment(payment), 'Payment deleted'),
  };

  return (
    <FormScreen
      title={payment ? 'Edit payment' : 'Payment'}
      form={form}
      onSave={savePayment}
      deletion={deletion}
    >
      <StudentCard
        student={student}
        detail={`${formatAmount(remaining)} left to pay for ${formatMonth(periodMonth)}`}
      />
      <FormField control={control} name="amount">
        {(field) => <AmountField label="Amount" {...field} />}
      </FormField>
      <FormField control={control} name="paidOn">
        {(field) => <DateTimeField mode="date" label="Date" {...field} />}
      </FormField>
      <FormField control={control} name="method">
        {(field) => <ChoiceChips label="Method" choices={METHOD_CHOICES} {...field} />}
      </FormField>
      <FormField control={control} name="periodMonth">
        {(field) => <MonthField label="Period it covers" {...field} onChange={selectPeriod} />}
      </FormField>
      <FormField control={control} name="note">
        {(field) => <TextField multiline label="Note" {...field} />}
      </FormField>
    </FormScreen>
  );
}
