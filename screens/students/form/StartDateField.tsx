import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormField } from '@/components/form/FormField';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { useNow, useStudio } from '@/hooks/useAppStore';
import { updateFieldDefault } from '@/hooks/useSchemaForm';
import { formatMonth } from '@/rules/calendar/format';
import { getBillFrom } from '@/rules/fees/terms';
import { dayInput, parseIfValid } from '@/rules/forms/inputSchemas';
import type { StudentFormValues } from '@/rules/forms/studentForm';
import type { Student } from '@/rules/records/types';
import {
  getBillFromForStartDate,
  getDefaultBillFrom,
  getDefaultBillingDay,
} from '@/rules/students/billingDefaults';

/** The start date, which the billing defaults follow. `student` is undefined while adding a new one. */
export function StartDateField({ student }: { student: Student | undefined }): ReactNode {
  const studio = useStudio();
  const now = useNow();
  const form = useFormContext<StudentFormValues>();
  const billFrom = useWatch({ control: form.control, name: 'billFrom' });
  const hasBillFromMoved = student?.feeType === 'monthly' && billFrom !== getBillFrom(student);

  function updateBillingDefaults(text: string): void {
    const startDate = parseIfValid(dayInput, text);
    if (!startDate) return;
    if (student) {
      updateFieldDefault(form, 'billFrom', getBillFromForStartDate(studio, student, startDate));
    } else {
      updateFieldDefault(form, 'billFrom', getDefaultBillFrom(startDate, now.timestamp));
      updateFieldDefault(form, 'billingDay', String(getDefaultBillingDay(startDate)));
    }
  }

  return (
    <FormField control={form.control} name="startDate">
      {(field) => (
        <DateTimeField
          mode="date"
          label="Start date"
          hint={hasBillFromMoved ? `Fees will now be billed from ${formatMonth(billFrom)}.` : undefined}
          {...field}
          onChange={(text) => {
            updateBillingDefaults(text);
            field.onChange(text);
          }}
        />
      )}
    </FormField>
  );
}
