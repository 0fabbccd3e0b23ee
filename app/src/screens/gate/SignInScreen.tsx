import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  FormFooter,
  IconTile,
  MobileField,
  PasswordField,
  Row,
  Screen,
  Segments,
  Text,
  useLanguageAction,
} from '../../components';
import { useHealth, useSignIn, useSignUp } from '../../hooks/api/useSession';
import { useAppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../navigation/params';
import { DemoAccounts } from './DemoAccounts';
import { ServerRow } from './ServerRow';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const demo = useHealth().data?.demo;
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const enter = { signIn: useSignIn(), signUp: useSignUp() }[mode];
  const form = useAppForm({ defaults: { mobile: '', password: '' } });
  const submit = form.submit(enter.mutateAsync);

  return (
    <Screen title={t(`gate.${mode}`)} action={useLanguageAction()}>
      <Column gap="sm">
        <Row gap="md">
          <IconTile icon="qr-code" />
          <Text variant="display">{t('common.appName')}</Text>
        </Row>
        <Text variant="callout" color="secondary">
          {t('gate.tagline')}
        </Text>
      </Column>
      {demo && <DemoAccounts />}
      <Segments
        options={[
          { value: 'signIn', label: t('gate.haveAccount') },
          { value: 'signUp', label: t('gate.newHere') },
        ]}
        value={mode}
        onChange={setMode}
      />
      <MobileField
        control={form.control}
        name="mobile"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('gate.password')}
        isNew={mode === 'signUp'}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Column gap="sm">
        <FormFooter
          form={form}
          submit={{ label: t(`gate.${mode}`), onPress: submit }}
        />
        {mode === 'signIn' && (
          <Button
            variant="quiet"
            label={t('gate.forgot')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
        )}
      </Column>
      <ServerRow />
    </Screen>
  );
}
