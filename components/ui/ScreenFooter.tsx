import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';

/** The screen's main action, fixed above the bottom safe area. `onLayout` excludes that area. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const colors = useColors();
  const bottomInset = useBottomInset();
  return (
    <View style={{ paddingBottom: bottomInset, backgroundColor: colors.page }}>
      <View {...props} style={[styles.footer, { borderColor: colors.divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
  },
});
