import type { ReactNode, Ref } from 'react';
import {
  type CellRendererProps,
  FlatList,
  type FlatListProps,
  type LayoutChangeEvent,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

import { SPACING } from '@/constants/theme';

import { useContentStyle } from './ScreenScrollView';

interface ScreenListProps<Item> extends FlatListProps<Item> {
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** Rows are spaced by a separator, because a virtualized list cannot measure a container's `gap`. */
function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A row under another screen can report a height of 0, which would make the list lose its scroll position. */
function Cell<Item>({ onLayout, style, children }: CellRendererProps<Item>): ReactNode {
  function reportLayout(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.height > 0) onLayout?.(event);
  }
  return (
    <View style={style} onLayout={reportLayout}>
      {children}
    </View>
  );
}

/** The virtualized counterpart of `ScreenScrollView`. */
export function ScreenList<Item>({ header, footer, ...props }: ScreenListProps<Item>): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      // iOS insets the list for the keyboard. Android cannot, so there a drag closes the keyboard.
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={[contentStyle, styles.content]}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  separator: { height: 10 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
