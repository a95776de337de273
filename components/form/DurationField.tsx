import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export function DurationField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  return <TextField label="Duration (min)" inputMode="numeric" selectTextOnFocus {...props} />;
}
