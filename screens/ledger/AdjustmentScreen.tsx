import type { ReactNode } from 'react';

import { AmountField } from '@/components/form/AmountField';
import { FormField } from '@/components/form/FormField';
import { type Deletion, FormScreen } from '@/components/form/FormScreen';
import { StudentCard } from '@/components/StudentCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useActions, useStudio, useToday } from '@/hooks/useAppStore';
import { useAmountFormatter, useMoneyFormat } from '@/hooks/useMoney';
import { useStudent } from '@/hooks/useRetainedRecord';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatMonth } from '@/rules/calendar/format';
import { adjustMonth } from '@/rules/fees/commands';
import { getStatement } from '@/rules/fees/statement';
import { createAdjustmentFormSchema } from '@/rules/forms/paymentForm';
import { formatAmountInput } from '@/rules/money/formatAmount';
import type { RootScreenProps } from '@/screens/routes';

export function AdjustmentScreen({ route }: RootScreenProps<'Adjustment'>): ReactNode {
  const { studentId, month } = route.params;
  const student = useStudent(studentId);
  const format = useMoneyFormat();
  const formatAmount = useAmountFormatter();
  const { runCommand } = useActions();
  const { adjustment, charge } = getStatement(useStudio(), student, month, useToday());
  const form = useSchemaForm(createAdjustmentFormSchema(format), {
    amount: formatAmountInput(adjustment ?? charge.expected, format),
  });

  const deletion: Deletion = {
    label: 'Clear adjustment',
    message: `${formatMonth(month)} goes back to the usual fee.`,
    onDelete: () => runCommand(adjustMonth(studentId, month, undefined), 'Adjustment cleared'),
  };

  return (
    <FormScreen
      title="Adjust month"
      form={form}
      onSave={({ amount }) =>
        runCommand(adjustMonth(studentId, month, amount), `${formatMonth(month)} adjusted`)
      }
      deletion={adjustment === undefined ? undefined : deletion}
    >
      <StudentCard
        student={student}
        detail={`${formatMonth(month)} · usually ${formatAmount(charge.expected)}`}
      />
      <Text color="secondary">
        Set your own figure for a discount or a month off. Other months stay as they are.
      </Text>
      <FormField control={form.control} name="amount">
        {(field) => (
          <>
            <AmountField label={`Amount for ${formatMonth(month, 'name')}`} {...field} />
            <Button label="Month off" variant="secondary" size="small" onPress={() => field.onChange('0')} />
          </>
        )}
      </FormField>
    </FormScreen>
  );
}
