import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.badge, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
