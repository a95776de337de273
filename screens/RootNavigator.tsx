import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { COLOR_SCHEMES } from '@/constants/theme';
import { useClockSync } from '@/hooks/useClockSync';
import { useColors } from '@/hooks/useColors';

import { AdjustmentScreen } from './ledger/AdjustmentScreen';
import { PaymentScreen } from './ledger/PaymentScreen';
import type { RootRoutes } from './routes';
import { LessonScreen } from './schedule/LessonScreen';
import { LessonTunerScreen } from './schedule/LessonTunerScreen';
import { MakeupScreen } from './schedule/MakeupScreen';
import { CurrencyScreen } from './settings/CurrencyScreen';
import { DefaultDurationScreen } from './settings/DefaultDurationScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { EventScreen } from './students/EventScreen';
import { StudentFormScreen } from './students/form/StudentFormScreen';
import { MessageScreen } from './students/MessageScreen';
import { FeeHistoryScreen } from './students/profile/FeeHistoryScreen';
import { NotesTimelineScreen } from './students/profile/NotesTimelineScreen';
import { StudentProfileScreen } from './students/profile/StudentProfileScreen';
import { TabNavigator } from './TabNavigator';
import { UnmarkedLessonsScreen } from './today/UnmarkedLessonsScreen';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  useClockSync();
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: colors === COLOR_SCHEMES.dark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.border,
      notification: colors.red,
    },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="UnmarkedLessons" component={UnmarkedLessonsScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="LessonTuner" component={LessonTunerScreen} />
        <Stack.Screen name="Makeup" component={MakeupScreen} />
        <Stack.Screen name="StudentForm" component={StudentFormScreen} />
        <Stack.Screen name="StudentProfile" component={StudentProfileScreen} />
        <Stack.Screen name="NotesTimeline" component={NotesTimelineScreen} />
        <Stack.Screen name="FeeHistory" component={FeeHistoryScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        <Stack.Screen name="Adjustment" component={AdjustmentScreen} />
        <Stack.Screen name="Message" component={MessageScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Currency" component={CurrencyScreen} />
        <Stack.Screen name="DefaultDuration" component={DefaultDurationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
