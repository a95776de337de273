import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { DiscardSheet } from '@/components/form/DiscardSheet';
import { FormField } from '@/components/form/FormField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { TextField } from '@/components/ui/TextField';
import { useActions } from '@/hooks/useAppStore';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { todoFormSchema } from '@/rules/forms/todoForm';
import { addTodo, type TodoInput } from '@/rules/todos/todos';

export function TodoForm(): ReactNode {
  const { runCommand } = useActions();
  const { runExclusive } = useExclusiveTask();
  const { control, handleSubmit, resetField } = useSchemaForm(todoFormSchema, { text: '', dueDate: '' });
  const guard = useDiscardGuard(useWatch({ control, name: 'text' }).trim() !== '');
  const [hasDueDate, setHasDueDate] = useState(false);

  function removeDueDate(): void {
    resetField('dueDate');
    setHasDueDate(false);
  }

  async function saveTodo(input: TodoInput): Promise<void> {
    if (!(await runCommand(addTodo(input)))) return;
    resetField('text');
    removeDueDate();
  }

  const submitForm = (): Promise<void> => runExclusive(handleSubmit(saveTodo));

  return (
    <>
      <FormField control={control} name="text">
        {(field) => (
          <TextField label="New to-do" returnKeyType="done" onSubmitEditing={submitForm} {...field} />
        )}
      </FormField>
      <FormField control={control} name="dueDate">
        {(field) => hasDueDate && <DateTimeField mode="date" label="Due date" {...field} />}
      </FormField>
      <ButtonRow>
        <Button
          label={hasDueDate ? 'No due date' : 'Set due date'}
          icon="calendar-outline"
          variant="secondary"
          size="small"
          onPress={hasDueDate ? removeDueDate : () => setHasDueDate(true)}
        />
        <Button label="Add" icon="add" size="small" onPress={submitForm} />
      </ButtonRow>
      <DiscardSheet guard={guard} />
    </>
  );
}
