import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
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
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter, paddingTop: SPACING.lg, gap: SPACING.lg },
});
