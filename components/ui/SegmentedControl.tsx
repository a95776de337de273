import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { RadioGroup, type RadioGroupProps } from './RadioGroup';

/** Switches between views of a screen. `label` is its accessible name only. */
export function SegmentedControl<Value extends string>(props: RadioGroupProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <RadioGroup
      {...props}
      groupStyle={[styles.track, { backgroundColor: colors.panel }]}
      radioStyle={[styles.segment, { borderColor: colors.panel }]}
      selectedStyle={{ backgroundColor: colors.text }}
      selectedTextColor="page"
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.card },
  // The inset is a border in the track's colour, so that it counts towards the touch target.
  segment: { flexGrow: 1, minWidth: '40%', borderWidth: 4, borderRadius: RADIUS.card },
});
