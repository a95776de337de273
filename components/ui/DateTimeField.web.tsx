import type { CSSProperties, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { INPUT_YEAR_RANGE } from '@/rules/records/limits';

import { type DateTimeFieldProps, Field, INPUT_FONT_SIZE, useInputBoxStyle } from './Field';

export function DateTimeField({ mode, value, onChange, label, hint, error }: DateTimeFieldProps): ReactNode {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const boxStyle = useInputBoxStyle(Boolean(error));
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={boxStyle}>
        <input
          type={mode}
          aria-label={label}
          aria-invalid={Boolean(error)}
          // Without a maximum, the year segment accepts six digits.
          max={mode === 'date' ? `${INPUT_YEAR_RANGE.max}-12-31` : undefined}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...inputStyle, color: colors.text, colorScheme }}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  fontSize: INPUT_FONT_SIZE,
  flexGrow: 1,
  width: '100%',
  padding: 0,
  border: 'none',
  background: 'none',
  fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
};
