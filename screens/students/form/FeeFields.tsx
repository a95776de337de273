import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { AmountField } from '@/components/form/AmountField';
import { FormField } from '@/components/form/FormField';
import { MonthField } from '@/components/form/MonthField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { toChoices } from '@/components/ui/RadioGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useNow } from '@/hooks/useAppStore';
import { useMoneyFormat } from '@/hooks/useMoney';
import { getMonth } from '@/rules/calendar/months';
import { areTermsEqual, findPendingFeeMonth } from '@/rules/fees/terms';
import { parseFeeTerms, type StudentFormValues } from '@/rules/forms/studentForm';
import type { Student } from '@/rules/records/types';
import { isOverdueOnEntry } from '@/rules/students/saveStudent';

const FEE_TYPE_CHOICES = toChoices({ monthly: 'Monthly', hourly: 'Hourly' });

/** `student` is undefined while adding a new one. */
export function FeeFields({ student }: { student: Student | undefined }): ReactNode {
  const now = useNow();
  const format = useMoneyFormat();
  const { control } = useFormContext<StudentFormValues>();
  const [feeType, feeAmount, billingDay, billFrom, startDate] = useWatch({
    control,
    name: ['feeType', 'feeAmount', 'billingDay', 'billFrom', 'startDate'],
  });

  const isMonthly = feeType === 'monthly';
  const terms = parseFeeTerms({ feeType, feeAmount, billingDay }, format);
  const hasFeeChanged = student && terms && !areTermsEqual(student, terms);
  const hasPendingFee = student && findPendingFeeMonth(student, getMonth(now.day)) !== undefined;
  const isOverdue = !student && terms && isOverdueOnEntry({ ...terms, billFrom, startDate }, now);

  return (
    <>
      <FormField control={control} name="feeType">
        {(field) => <ChoiceChips label="Fee type" choices={FEE_TYPE_CHOICES} {...field} />}
      </FormField>
      <FormField control={control} name="feeAmount">
        {(field) => (
          <AmountField label={isMonthly ? 'Fee amount per month' : 'Fee amount per hour'} {...field} />
        )}
      </FormField>
      {(hasFeeChanged || hasPendingFee) && (
        <FormField control={control} name="feeChangeMonth">
          {(field) => (
            <MonthField label="New fee applies from" hint="Earlier months keep their fee." {...field} />
          )}
        </FormField>
      )}
      <FormField control={control} name="billingDay">
        {(field) =>
          // An invalid value stays visible under hourly terms, because it blocks saving.
          (isMonthly || Boolean(field.error)) && (
            <TextField
              label="Billing day"
              hint="The day of the month on which the fee is due."
              inputMode="numeric"
              selectTextOnFocus
              {...field}
            />
          )
        }
      </FormField>
      <FormField control={control} name="billFrom">
        {(field) =>
          isMonthly && <MonthField label="Bill from" hint="No monthly fee is owed before this." {...field} />
        }
      </FormField>
      {isOverdue && (
        <FormField control={control} name="isAlreadyPaid">
          {(field) => (
            <SwitchRow
              label="Already paid this month"
              hint="Records the payment, so that it doesn’t show as overdue."
              {...field}
            />
          )}
        </FormField>
      )}
    </>
  );
}
