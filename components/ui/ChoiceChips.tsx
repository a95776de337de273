import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibleLabel?: string;
}

interface RadioGroupProps<Value> extends FieldProps<Value> {
  choices: readonly Choice<Value>[];
}

interface RadioAppearance {
  groupStyle: StyleProp<ViewStyle>;
  getRadioStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  selectedTextColor: ColorName;
}

function RadioGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  groupStyle,
  getRadioStyle,
  selectedTextColor,
}: RadioGroupProps<Value> & RadioAppearance): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={groupStyle}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.accessibleLabel}
            onPress={() => onChange(choice.value)}
            style={[styles.radio, getRadioStyle(isSelected)]}
          >
            <Text variant="label" color={isSelected ? selectedTextColor : 'secondary'}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A form field with one chip for each choice. `isTwoColumn` puts at most two chips on a row. */
export function ChoiceChips<Value extends string | number>({
  isTwoColumn,
  ...props
}: RadioGroupProps<Value> & { isTwoColumn?: boolean }): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.accentFill, borderColor: colors.accentFill };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <RadioGroup
        {...props}
        groupStyle={styles.chips}
        getRadioStyle={(isSelected) => [
          styles.chip,
          isTwoColumn && styles.wideChip,
          isSelected ? selectedStyle : unselectedStyle,
        ]}
        selectedTextColor="onAccentFill"
      />
    </Field>
  );
}

/** Switches between views of a screen. `label` is its accessible name only. */
export function SegmentedControl<Value extends string>(props: RadioGroupProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <RadioGroup
      {...props}
      groupStyle={[styles.segments, { backgroundColor: colors.panel }]}
      getRadioStyle={(isSelected) => [
        styles.segment,
        { borderColor: colors.panel },
        isSelected && { backgroundColor: colors.text },
      ]}
      selectedTextColor="page"
    />
  );
}

/** Builds choices from a map of labels, in its key order. */
export function toChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

const styles = StyleSheet.create({
  radio: { flexGrow: 1, alignItems: 'center', maxWidth: '100%', paddingHorizontal: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { borderWidth: 1, borderRadius: RADIUS.chip, paddingVertical: SPACING.xs },
  wideChip: { minWidth: '45%' },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.card },
  segment: { minWidth: '30%', borderWidth: 4, borderRadius: RADIUS.card, paddingHorizontal: 0 },
});
