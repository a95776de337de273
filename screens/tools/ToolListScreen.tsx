import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NavRow } from '@/components/ui/NavRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useAppStore, useSettings } from '@/hooks/useAppStore';
import { formatCount } from '@/rules/text/formatCount';
import type { ToolsRoutes } from '@/screens/routes';

export function ToolListScreen({ navigation }: NativeStackScreenProps<ToolsRoutes, 'ToolList'>): ReactNode {
  const { a4Hz, lastBpm } = useSettings();
  const todos = useAppStore((state) => state.studio.todos);
  const openTodoCount = todos.filter((todo) => !todo.done).length;
  return (
    <Screen isTabRoot title="Tools">
      <ScreenScrollView>
        <View>
          <NavRow
            icon="speedometer-outline"
            label="Tuner"
            detail={`A4 = ${a4Hz} Hz`}
            onPress={() => navigation.navigate('Tuner')}
          />
          <NavRow
            icon="pulse-outline"
            label="Metronome"
            detail={`${lastBpm} BPM`}
            onPress={() => navigation.navigate('Metronome')}
          />
          <NavRow
            icon="checkbox-outline"
            label="To-do"
            detail={openTodoCount === 0 ? 'Nothing to do' : formatCount(openTodoCount, 'open item')}
            onPress={() => navigation.navigate('Todo')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
