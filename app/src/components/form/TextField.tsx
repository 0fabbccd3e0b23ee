import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../atoms/Input';
import { Field, type FieldProps } from './Field';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'aria-label'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  check,
  ...input
}: TextFieldProps<Values>): ReactElement {
  return (
    <Field {...{ control, name, label, hint, optional, check }}>
      {({ value, onChange, onBlur, ref, invalid }) => (
        <Input
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          {...{ onBlur, ref, invalid }}
          {...input}
        />
      )}
    </Field>
  );
}
