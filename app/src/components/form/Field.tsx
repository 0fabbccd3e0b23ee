import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  get,
  type Path,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';

export interface FieldProps<Values extends FieldValues, Value = string> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Fields are required unless marked. */
  optional?: boolean;
  /** Given a value that is not blank, says what is wrong with it. */
  check?: (value: Value) => string | false | undefined;
}

export interface FieldHandle<Value> extends Pick<
  ControllerRenderProps,
  'onBlur' | 'ref'
> {
  value: Value;
  onChange: (value: Value) => void;
  invalid: boolean;
}

const isBlank = (value: unknown): boolean =>
  value == null ||
  (typeof value === 'string' && value.trim() === '') ||
  (Array.isArray(value) && value.length === 0);

/** The label, hint and error around any control, with the required check. */
export function Field<Values extends FieldValues, Value = string>({
  control,
  name,
  label,
  hint,
  optional,
  check,
  notReady,
  children,
}: FieldProps<Values, Value> & {
  /** Why the form cannot be sent yet, whatever the value. */
  notReady?: string | false;
  children: (field: FieldHandle<Value>) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: value =>
        notReady ||
        (isBlank(value) ? !optional && t('form.required') : check?.(value)) ||
        true,
    },
  });

  // Once the wait is over, setting the same value has it checked afresh.
  const waited = useRef(false);
  const { onChange } = field;
  useEffect(() => {
    // From the form itself: this render's value may be a moment old.
    if (waited.current && !notReady) onChange(get(control._formValues, name));
    waited.current = !!notReady;
  }, [notReady, onChange, control, name]);

  const error = fieldState.error?.message;
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {optional && <Text variant="caption">{t('form.optional')}</Text>}
      </Row>
      {children({ ...field, invalid: !!error })}
      {!!error && (
        <Text variant="footnote" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!!hint && <Text variant="footnote">{hint}</Text>}
    </Column>
  );
}
