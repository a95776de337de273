import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import type { FieldProps } from './Field';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** The whole row is the switch, so that it can be hit with a thumb. */
export function SwitchRow({ label, hint, value, onChange }: FieldProps<boolean>): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text>{label}</Text>
        <Caption>{hint}</Caption>
      </View>
      <View style={[styles.track, { backgroundColor: value ? colors.accentFill : colors.outline }]}>
        <View style={[styles.thumb, value && styles.thumbOn, { backgroundColor: colors.page }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  track: { width: 50, height: 30, borderRadius: 15, padding: 3 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  thumbOn: { alignSelf: 'flex-end' },
});
