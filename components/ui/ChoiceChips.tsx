import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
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

interface ChoiceChipsProps<Value> extends FieldProps<Value> {
  choices: readonly Choice<Value>[];
  /** Keeps `label` as the group's accessible name only. */
  isLabelHidden?: boolean;
}

export function ChoiceChips<Value extends string | number>({
  choices,
  value,
  onChange,
  isLabelHidden,
  ...labels
}: ChoiceChipsProps<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.accentFill, borderColor: colors.accentFill };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.border };

  const group = (
    <View role="radiogroup" aria-label={labels.label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.accessibleLabel}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}
          >
            <Text variant="label" color={isSelected ? 'onAccentFill' : 'secondary'}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return isLabelHidden ? group : <Field {...labels}>{group}</Field>;
}

/** Builds choices from a map of labels, in its key order. */
export function toChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
});
