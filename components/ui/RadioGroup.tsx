import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName, TextVariant } from '@/constants/theme';

import type { FieldProps } from './Field';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibleLabel?: string;
  caption?: string;
  isDisabled?: boolean;
}

export interface RadioGroupProps<Value> extends FieldProps<Value> {
  choices: readonly Choice<Value>[];
}

interface RadioAppearance {
  groupStyle: StyleProp<ViewStyle>;
  radioStyle: StyleProp<ViewStyle>;
  selectedStyle: StyleProp<ViewStyle>;
  selectedTextColor?: ColorName;
  textVariant?: TextVariant;
}

/** Builds choices from a map of labels, in its key order. */
export function toChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** The behaviour shared by `ChoiceChips`, `ChoiceGrid` and `SegmentedControl`. */
export function RadioGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  groupStyle,
  radioStyle,
  selectedStyle,
  selectedTextColor = 'onAccentFill',
  textVariant = 'label',
}: RadioGroupProps<Value> & RadioAppearance): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, groupStyle]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const color = isSelected ? selectedTextColor : 'secondary';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={choice.accessibleLabel ?? choice.label}
            disabled={choice.isDisabled}
            onPress={() => onChange(choice.value)}
            style={[styles.radio, radioStyle, isSelected && selectedStyle]}
          >
            <Text variant={textVariant} color={color} style={styles.text}>
              {choice.label}
            </Text>
            <Caption color={color} style={styles.text}>
              {choice.caption}
            </Caption>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  radio: { maxWidth: '100%' },
  text: { textAlign: 'center' },
});
