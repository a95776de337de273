import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';

import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Today: 'today',
  Schedule: 'calendar',
  Students: 'people',
  Ledger: 'wallet',
  Tools: 'musical-notes',
} as const satisfies Record<keyof TabRoutes, string>;

/** Below this width the five labels do not fit, and only the icons are shown. */
const MIN_LABELLED_WIDTH = 260;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const isIconOnly = useIsCompact(MIN_LABELLED_WIDTH);

  function openTab(route: Route<string>): void {
    // The event lets a focused tab's stack pop to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.page, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabRoutes];
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            // iOS has no trait for a tab, so VoiceOver would announce none.
            accessibilityHint={
              Platform.OS === 'ios' ? `Tab ${index + 1} of ${state.routes.length}` : undefined
            }
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={isIconOnly ? 30 : 24} color={color} />
            {!isIconOnly && (
              <Text variant="badge" color={color}>
                {route.name}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: SIZE.tabBar },
});
