import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { LedgerScreen } from './ledger/LedgerScreen';
import type { TabRoutes } from './routes';
import { ScheduleScreen } from './schedule/ScheduleScreen';
import { StudentsScreen } from './students/StudentsScreen';
import { TabBar } from './TabBar';
import { TodayScreen } from './today/TodayScreen';
import { ToolsNavigator } from './tools/ToolsNavigator';

// The default on phones. In a browser it takes inactive tabs out of layout and out of the focus order.
if (!screensEnabled()) enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Students" component={StudentsScreen} />
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="Tools" component={ToolsNavigator} />
    </Tab.Navigator>
  );
}
