import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Field, FieldError } from './Field';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';

/** A form field with one chip for each choice. */
export function ChoiceChips<Value extends string | number>(props: RadioGroupProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Field label={props.label} hint={props.hint}>
      {/* Above the chips, which can fill more than a screen. */}
      <FieldError message={props.error} />
      <RadioGroup
        {...props}
        groupStyle={styles.group}
        radioStyle={[styles.chip, { backgroundColor: colors.card, borderColor: colors.border }]}
        selectedStyle={{ backgroundColor: colors.accentFill, borderColor: colors.accentFill }}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chip: {
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
});
