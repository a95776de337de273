import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { BROWSER_FONT_SCALE } from '@/constants/browserFontScale';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Caption, Text } from './Text';

export const INPUT_FONT_SIZE = TYPOGRAPHY.input.fontSize * BROWSER_FONT_SCALE;

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

export interface FieldProps<Value> extends FieldLabels {
  value: Value;
  onChange: (value: Value) => void;
}

/** `value` is a day or a time, according to `mode`. It is empty while nothing is chosen. */
export interface DateTimeFieldProps extends FieldProps<string> {
  mode: 'date' | 'time';
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return (
    <Caption role="alert" aria-live="polite" color="red">
      {message}
    </Caption>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldLabels & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : <Caption>{hint}</Caption>}
    </View>
  );
}

/** Returns the outlined box shared by all inputs. */
export function useInputBoxStyle(hasError: boolean): ViewStyle[] {
  const colors = useColors();
  return [
    styles.inputBox,
    { borderColor: hasError ? colors.red : colors.outline, backgroundColor: colors.card },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputBox: { minHeight: 48, borderWidth: 1, borderRadius: RADIUS.input, paddingHorizontal: SPACING.md },
});
