import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  MobileField,
  NameField,
  Notice,
  PasswordField,
  useLanguageAction,
} from '../../components';
import { useSetUp } from '../../hooks/api/useSession';
import { useAppForm } from '../../hooks/useAppForm';
import { CodeField } from './CodeField';
import { ServerRow } from './ServerRow';

export function SetUpScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaults: { code: '', name: '', mobile: '', password: '' },
  });
  const onPress = form.submit(useSetUp().mutateAsync);
  const { control } = form;
  return (
    <FormScreen
      title={t('gate.setUp.title')}
      action={useLanguageAction()}
      form={form}
      submit={{ label: t('gate.setUp.submit'), onPress }}
    >
      <Notice tone="accent" icon="key" message={t('gate.setUp.help')} />
      <CodeField control={control} name="code" label={t('gate.setUp.code')} />
      <NameField control={control} name="name" />
      <MobileField control={control} name="mobile" />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('gate.password')}
        onSubmitEditing={onPress}
      />
      <ServerRow />
    </FormScreen>
  );
}
