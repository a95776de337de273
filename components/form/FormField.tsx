import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets the form focus, and so scroll to, its first invalid text field. */
  inputRef: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (field: BoundField<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds one form value to the props that the field components take. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: inputRef } = field;
  return children({ value, onChange, inputRef, error: fieldState.error?.message });
}
