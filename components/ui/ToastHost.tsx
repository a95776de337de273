import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useActions, useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Text } from './Text';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 60;

/** Shows the current toast at the top, clear of the keyboard. Taps pass through. */
export function ToastHost(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useAppStore((state) => state.toast);
  const { hideToast } = useActions();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * toast.text.length);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <View
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, { backgroundColor: isError ? colors.red : colors.text }]}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="page" />
        <Text variant="label" color="page" style={styles.text}>
          {toast.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flexShrink: 1 },
});
