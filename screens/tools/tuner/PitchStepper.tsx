import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Caption, Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Range } from '@/rules/records/limits';

interface PitchStepperProps {
  title: string;
  caption: string;
  /** Names the buttons: "<stepName> lower" and "<stepName> higher". */
  stepName: string;
  step: number;
  range: Range;
  value: number;
  onChange: (value: number) => void;
}

export function PitchStepper({
  title,
  caption,
  stepName,
  step,
  range,
  value,
  onChange,
}: PitchStepperProps): ReactNode {
  const changeBy = (offset: number): void => onChange(clamp(value + offset, range.min, range.max));
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove"
        label={`${stepName} lower`}
        fill="panel"
        disabled={value <= range.min}
        onPress={() => changeBy(-step)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <Text variant="figure" maxFontSizeMultiplier={1.4} style={styles.text}>
          {title}
        </Text>
        <Caption style={styles.text}>{caption}</Caption>
      </View>
      <IconButton
        icon="add"
        label={`${stepName} higher`}
        fill="panel"
        disabled={value >= range.max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  value: { flex: 1 },
  text: { textAlign: 'center' },
});
