import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

/** Returns the padding and spacing of a screen's scrolling content. */
export function useContentStyle(): ScrollViewProps['contentContainerStyle'] {
  return [styles.content, { paddingBottom: SPACING.gutter + useBottomInset() }];
}

export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, gap: SPACING.md },
});
