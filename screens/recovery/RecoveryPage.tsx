import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

/** A full-page message that renders without the navigator. */
export function RecoveryPage(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactNode {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={1} variant="header" style={styles.appName}>
          Ledgerline
        </Text>
        <EmptyState icon="alert-circle-outline" {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gutter },
  appName: { textAlign: 'center' },
});
