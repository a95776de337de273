import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Field, type FieldProps, INPUT_FONT_SIZE, useInputBoxStyle } from './Field';

export interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  inputRef,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const boxStyle = useInputBoxStyle(Boolean(error));
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        placeholderTextColor={colors.secondary}
        autoComplete="off"
        {...props}
        style={[boxStyle, styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: INPUT_FONT_SIZE, paddingVertical: SPACING.md },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
