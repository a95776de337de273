import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      <Text variant="strong" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingVertical: 32 },
  disc: { width: 64, height: 64, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
  actions: { marginTop: SPACING.md, gap: SPACING.sm, minWidth: 200, maxWidth: '100%' },
});
