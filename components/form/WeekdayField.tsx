import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { FieldProps } from '@/components/ui/Field';
import { listWeekdays } from '@/rules/calendar/days';
import { formatWeekday } from '@/rules/calendar/format';

export function WeekdayField({ weekStart, ...props }: FieldProps<number> & { weekStart: number }): ReactNode {
  const choices = listWeekdays(weekStart).map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday, 'short'),
    accessibleLabel: formatWeekday(weekday, 'long'),
  }));
  return <ChoiceChips choices={choices} {...props} />;
}
