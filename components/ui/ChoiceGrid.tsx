import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';

import { RadioGroup, type RadioGroupProps } from './RadioGroup';

/** Slightly more than the grid's gap at the narrowest width, so that rounding cannot wrap a row. */
const COLUMN_GAP_PERCENT = 2;

interface ChoiceGridProps<Value> extends RadioGroupProps<Value> {
  /** Halved at large text sizes. */
  columnCount: number;
}

/** A radio group in equal columns, for choices that are too many for a row of chips. */
export function ChoiceGrid<Value extends string | number>({
  columnCount,
  ...props
}: ChoiceGridProps<Value>): ReactNode {
  const colors = useColors();
  const shownColumnCount = useIsCompact() ? Math.ceil(columnCount / 2) : columnCount;
  const widthPercent = (100 - COLUMN_GAP_PERCENT * (shownColumnCount - 1)) / shownColumnCount;
  return (
    <RadioGroup
      {...props}
      groupStyle={styles.grid}
      radioStyle={[styles.cell, { width: `${widthPercent}%`, backgroundColor: colors.panel }]}
      selectedStyle={{ backgroundColor: colors.accentFill }}
      textVariant="number"
    />
  );
}

const styles = StyleSheet.create({
  grid: { gap: 5 },
  cell: { borderRadius: RADIUS.chip, paddingVertical: SPACING.sm },
});
