import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { useActions } from './useAppStore';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: GenericSchema<Input, Output>,
  initialValues: NoInfer<Input>,
): SchemaForm<Input, Output> {
  return useForm({ resolver: valibotResolver(schema), defaultValues: initialValues as DefaultValues<Input> });
}

/** Gives a field a new default value, unless the user has edited it. */
export function updateFieldDefault<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  form: SchemaForm<Input, Output>,
  name: Name,
  defaultValue: FieldPathValue<Input, Name>,
): void {
  if (!form.getFieldState(name).isDirty) form.resetField(name, { defaultValue });
}

/** Returns a function that validates `form` and calls `onValid`, or shows a toast: the error may be off screen. */
export function useSubmit<Input extends FieldValues, Output>(
  form: SchemaForm<Input, Output>,
): (onValid: (output: Output) => Promise<void>) => Promise<void> {
  const { showToast } = useActions();
  return async (onValid) => {
    await form.handleSubmit(onValid, () => showToast('Not saved yet. Check the marked fields.', 'error'))();
  };
}
