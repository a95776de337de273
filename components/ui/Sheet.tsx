import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. Text entry belongs on a screen, which avoids the keyboard. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + SIZE.touchTarget }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
  },
  title: { flex: 1 },
  content: { padding: SPACING.gutter, paddingTop: SPACING.sm, gap: SPACING.md },
});
