import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SPACING } from '@/constants/theme';
import { useActions, useAppStore } from '@/hooks/useAppStore';
import { useTapCooldown } from '@/hooks/useTapCooldown';
import type { Todo } from '@/rules/records/types';
import { deleteTodo, restoreTodo, sortTodos, toggleTodo } from '@/rules/todos/todos';

import { TodoForm } from './TodoForm';
import { TodoRow } from './TodoRow';

export function TodoScreen(): ReactNode {
  const todos = useAppStore((state) => state.studio.todos);
  const { runCommand } = useActions();
  const [deletedTodo, setDeletedTodo] = useState<Todo>();
  // Checking or deleting a row moves the next one into its position.
  const cooldown = useTapCooldown({ startsAtMount: false });

  function toggleRow(todo: Todo): void {
    cooldown.startCooldown();
    void runCommand(toggleTodo(todo.id));
  }

  async function deleteWithUndo(todo: Todo): Promise<void> {
    cooldown.startCooldown();
    if (await runCommand(deleteTodo(todo))) setDeletedTodo(todo);
  }

  async function undoDeletion(todo: Todo): Promise<void> {
    if (await runCommand(restoreTodo(todo))) setDeletedTodo(undefined);
  }

  return (
    <Screen title="To-do">
      <ScreenList
        data={sortTodos(todos)}
        renderItem={({ item }) => (
          <TodoRow todo={item} onToggle={toggleRow} onDelete={deleteWithUndo} style={cooldown.style} />
        )}
        header={<TodoForm />}
        ListEmptyComponent={
          <EmptyState
            icon="checkbox-outline"
            title="Nothing to do"
            message="Jot down what you need to remember."
          />
        }
      />
      {deletedTodo && (
        <Button
          label="Undo"
          accessibilityHint={`Brings back ${deletedTodo.text}`}
          icon="arrow-undo-outline"
          variant="tinted"
          size="small"
          onPress={() => undoDeletion(deletedTodo)}
          style={styles.undo}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ undo: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm } });
