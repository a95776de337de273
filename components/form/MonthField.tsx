import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MonthSelector } from '@/components/MonthSelector';
import { Field, type FieldProps } from '@/components/ui/Field';
import type { Month } from '@/rules/calendar/types';

export function MonthField({ value, onChange, ...labels }: FieldProps<Month>): ReactNode {
  return (
    <Field {...labels}>
      <View role="group" aria-label={labels.label}>
        <MonthSelector month={value} onChange={onChange} />
      </View>
    </Field>
  );
}
