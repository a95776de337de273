import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Choice } from '@/components/ui/ChoiceChips';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';

const CELL_PADDING = 3;

export interface GridChoice<Value> extends Choice<Value> {
  caption?: string;
  isDisabled?: boolean;
}

interface ChoiceGridProps<Value> {
  label: string;
  /** Halved at large text sizes. */
  columnCount: number;
  choices: readonly GridChoice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group in equal columns, for choices that are too many for a row of chips. */
export function ChoiceGrid<Value extends string | number>({
  label,
  columnCount,
  choices,
  value,
  onChange,
}: ChoiceGridProps<Value>): ReactNode {
  const colors = useColors();
  const widthPercent = 100 / (useIsCompact() ? Math.ceil(columnCount / 2) : columnCount);

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <View key={choice.value} style={[styles.cell, { width: `${widthPercent}%` }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={choice.accessibleLabel ?? choice.label}
              disabled={choice.isDisabled}
              onPress={() => onChange(choice.value)}
              style={[styles.choice, { backgroundColor: isSelected ? colors.accentFill : colors.panel }]}
            >
              <Text variant="number" color={isSelected ? 'onAccentFill' : 'text'} style={styles.text}>
                {choice.label}
              </Text>
              {choice.caption ? (
                <Text variant="caption" color={isSelected ? 'onAccentFill' : 'secondary'} style={styles.text}>
                  {choice.caption}
                </Text>
              ) : null}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  choice: { flexGrow: 1, borderRadius: RADIUS.chip, paddingVertical: SPACING.sm },
  text: { textAlign: 'center' },
});
