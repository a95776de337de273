import { type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ScreenProps } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type SchemaForm, useSubmit } from '@/hooks/useSchemaForm';

import { InputScreen } from './InputScreen';

export interface Deletion {
  /** The button's label. With a question mark, it is also the title of the confirmation. */
  label: string;
  message: string;
  onDelete: () => Promise<boolean>;
}

interface FormScreenProps<Input extends FieldValues, Output> extends ScreenProps {
  form: SchemaForm<Input, Output>;
  /** The screen closes if this resolves to true, and otherwise keeps what was typed. */
  onSave: (output: Output) => Promise<boolean>;
  deletion?: Deletion;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSave,
  deletion,
  children,
  ...screenProps
}: FormScreenProps<Input, Output>): ReactNode {
  const submitForm = useSubmit(form);
  const { isDirty } = useFormState({ control: form.control });
  const guard = useDiscardGuard(isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function saveForm(): Promise<void> {
    return submitForm((output) => guard.closeAfter(() => onSave(output)));
  }

  function confirmDeletion({ onDelete }: Deletion): Promise<void> {
    setIsConfirmingDeletion(false);
    return guard.closeAfter(onDelete);
  }

  return (
    <InputScreen {...screenProps} guard={guard} footer={<Button label="Save" onPress={saveForm} />}>
      <FormProvider {...form}>{children}</FormProvider>
      {deletion && (
        <Button
          label={deletion.label}
          variant="danger"
          size="small"
          icon="trash-outline"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {deletion && isConfirmingDeletion && (
        <ConfirmSheet
          title={`${deletion.label}?`}
          message={deletion.message}
          confirmLabel={deletion.label}
          isDestructive
          onConfirm={() => confirmDeletion(deletion)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </InputScreen>
  );
}
