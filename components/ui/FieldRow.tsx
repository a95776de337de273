import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';

const MIN_FIELD_WIDTH = 130;

/** Lays fields out in equal columns, and stacks them when the text is too large for that. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
