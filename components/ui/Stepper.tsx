import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the buttons: "Previous <unit>" and "Next <unit>". */
  unit: string;
  onStep: (step: -1 | 1) => void;
  children: ReactNode;
}

export function Stepper({ unit, onStep, children }: StepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={`Previous ${unit}`} fill="panel" onPress={() => onStep(-1)} />
      <View style={styles.center}>{children}</View>
      <IconButton icon="chevron-forward" label={`Next ${unit}`} fill="panel" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  center: { flex: 1 },
});
