import { MIN_PASSWORD_LENGTH } from '@mining-permits/contract/limits';
import { plateKey } from '@mining-permits/contract/plates';
import { parseDay } from '@mining-permits/contract/time';
import { mobileKey } from '@mining-permits/contract/typing';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { InputButton } from '../atoms/Input';
import { Text } from '../atoms/Text';
import { TextField, type TextFieldProps } from './TextField';

/** Echoes the day that it read. Its `check` is given that, as YYYY-MM-DD. */
export function DateField<Values extends FieldValues>({
  check,
  ...field
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { control, name } = field;
  const read = parseDay(useWatch({ control, name }) ?? '');
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      placeholder={t('form.dayPattern')}
      maxLength={20}
      after={read && <Text variant="footnote">{labels.day(read)}</Text>}
      check={typed => {
        const day = parseDay(typed);
        return day ? check?.(day) : t('form.day');
      }}
      {...field}
    />
  );
}

export function PlateField<Values extends FieldValues>(
  field: TextFieldProps<Values>
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={20}
      check={typed => !plateKey(typed) && t('form.plate')}
      {...field}
    />
  );
}

export function MobileField<Values extends FieldValues>(
  field: Omit<TextFieldProps<Values>, 'label'>
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.mobile')}
      keyboardType="phone-pad"
      autoComplete="tel"
      maxLength={24}
      check={typed => !mobileKey(typed) && t('form.mobile')}
      {...field}
    />
  );
}

/** Its name must hold "password", which keeps it out of drafts. */
export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: TextFieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const rule = t('form.passwordLength', { min: MIN_PASSWORD_LENGTH });
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      placeholder={isNew ? rule : undefined}
      check={typed => isNew && typed.length < MIN_PASSWORD_LENGTH && rule}
      after={
        <InputButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'form.conceal' : 'form.reveal')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}

export function NameField<Values extends FieldValues>(
  field: Omit<TextFieldProps<Values>, 'label'>
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.name')}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={120}
      {...field}
    />
  );
}
