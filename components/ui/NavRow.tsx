import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';

import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface NavRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** If it returns a promise, the row shows a spinner and ignores presses until that settles. */
  onPress: () => unknown;
}

export function NavRow({ label, detail, icon, onPress }: NavRowProps): ReactNode {
  const colors = useColors();
  const { isRunning, runExclusive } = useExclusiveTask();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      aria-busy={isRunning}
      onPress={() => runExclusive(onPress)}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      {icon && <Icon name={icon} size={22} />}
      <View style={styles.labels}>
        <Text style={styles.label}>{label}</Text>
        <Caption>{detail}</Caption>
      </View>
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="chevron-forward" size={16} color="secondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
  },
  labels: { flex: 1, gap: 2 },
  label: { fontWeight: '600' },
});
