import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="section" color="secondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.sm } });
