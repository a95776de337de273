import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { ToolsRoutes } from '@/screens/routes';

import { MetronomeScreen } from './metronome/MetronomeScreen';
import { TodoScreen } from './todo/TodoScreen';
import { ToolListScreen } from './ToolListScreen';
import { TunerScreen } from './tuner/TunerScreen';

const Stack = createNativeStackNavigator<ToolsRoutes>();

/** The tools open inside their tab, so that the other tabs stay in reach while the metronome plays. */
export function ToolsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ToolList" component={ToolListScreen} />
      <Stack.Screen name="Tuner" component={TunerScreen} />
      <Stack.Screen name="Metronome" component={MetronomeScreen} />
      <Stack.Screen name="Todo" component={TodoScreen} />
    </Stack.Navigator>
  );
}
