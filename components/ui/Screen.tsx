import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { IconButton } from './IconButton';
import { Caption, Text } from './Text';

export interface ScreenProps {
  title: string;
  /** A line under the title. On a tab's first screen, it also selects the large title. */
  subtitle?: string;
  /** The first screen of a tab has no back button. */
  isTabRoot?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The page frame: safe area and header. The content is usually a `ScreenScrollView` or a `ScreenList`. */
export function Screen({ title, subtitle, isTabRoot, headerActions, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.screen, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <View style={[styles.header, isTabRoot && styles.rootHeader, { borderColor: colors.divider }]}>
        {!isTabRoot && <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
        <View style={styles.titles}>
          <Text role="heading" aria-level={1} variant={isTabRoot && subtitle ? 'title' : 'header'}>
            {title}
          </Text>
          <Caption numberOfLines={2}>{subtitle}</Caption>
        </View>
        {headerActions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 60,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  rootHeader: { paddingLeft: SPACING.gutter },
  titles: { flex: 1, gap: 2 },
});
