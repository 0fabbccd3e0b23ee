import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  MobileField,
  Notice,
  PasswordField,
} from '../../components';
import { usePasswordReset } from '../../hooks/api/useSession';
import { useAppForm } from '../../hooks/useAppForm';
import { CodeField } from './CodeField';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({ defaults: { mobile: '', code: '', password: '' } });
  const onPress = form.submit(usePasswordReset().mutateAsync);
  const { control } = form;
  return (
    <FormScreen
      title={t('gate.reset.title')}
      form={form}
      submit={{ label: t('gate.reset.submit'), onPress }}
    >
      <Notice message={t('gate.reset.help')} />
      <MobileField control={control} name="mobile" />
      <CodeField control={control} name="code" label={t('gate.reset.code')} />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('gate.newPassword')}
        onSubmitEditing={onPress}
      />
    </FormScreen>
  );
}
