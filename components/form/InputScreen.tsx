import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { DiscardSheet } from './DiscardSheet';

/** Room for a field's error or hint between the caret and the footer. */
const CARET_CLEARANCE = 48;

interface InputScreenProps extends ScreenProps {
  guard: DiscardGuard;
  footer: ReactNode;
}

/** A screen for typing: the keyboard covers neither the focused field nor the footer. */
export function InputScreen({ guard, footer, children, ...screenProps }: InputScreenProps): ReactNode {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={{ paddingBottom: bottomInset, backgroundColor: colors.page }}
      >
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { borderColor: colors.divider }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter, paddingTop: SPACING.lg, gap: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
    borderTopWidth: 1,
  },
});
