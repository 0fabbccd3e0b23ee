import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../components';

export function CodeField<Values extends FieldValues>(
  field: TextFieldProps<Values>
): ReactElement {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      maxLength={40}
      {...field}
    />
  );
}
