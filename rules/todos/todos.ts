import { sortBy } from 'es-toolkit/array';

import type { Todo } from '@/rules/records/types';
import { deleteRecord, insertRecord, updateRecord } from '@/rules/studio/change';
import type { Command } from '@/rules/studio/command';
import { getRecord } from '@/rules/studio/studio';

export type TodoInput = Pick<Todo, 'text' | 'dueDate'>;

/** Sorts open items before done ones, then by due date with undated items last, then by creation. */
export function sortTodos(todos: readonly Todo[]): Todo[] {
  return sortBy(todos, ['done', (todo) => !todo.dueDate, (todo) => todo.dueDate ?? '', 'createdAt']);
}

export function addTodo(input: TodoInput): Command {
  return (_studio, { now, createId }) => ({
    todos: [insertRecord({ id: createId(), ...input, done: false, createdAt: now.timestamp })],
  });
}

export function toggleTodo(todoId: string): Command {
  return (studio) => {
    const todo = getRecord(studio.todos, todoId);
    return { todos: [updateRecord(todo, { done: !todo.done })] };
  };
}

export function deleteTodo(todo: Todo): Command {
  return () => ({ todos: [deleteRecord(todo)] });
}

/** Undoes `deleteTodo`. */
export function restoreTodo(todo: Todo): Command {
  return () => ({ todos: [insertRecord(todo)] });
}
