import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../../hooks/useAppForm';
import type { Action } from '../atoms/Button';
import { FormFooter } from '../form/FormFooter';
import { Notice } from '../molecules/Notice';
import type { HeaderProps } from '../organisms/Header';
import { Screen } from './Screen';

interface FormFrameProps extends HeaderProps {
  form: FormStatus;
  submit: Action;
  /** Stays above the button, however far the fields are scrolled. */
  warning?: string | false;
  children: ReactNode;
}

/** Scrolling fields over a button that stays above the keyboard. */
export function FormScreen({
  form,
  submit,
  warning,
  children,
  ...header
}: FormFrameProps): ReactElement {
  const { t } = useTranslation();
  const failure = form.invalid ? t('form.checkFields') : form.failure;
  return (
    <Screen
      {...header}
      footer={
        <>
          {!!warning && <Notice tone="caution" message={warning} />}
          <FormFooter form={{ ...form, failure }} submit={submit} />
        </>
      }
    >
      {form.restored && (
        <Notice
          tone="neutral"
          icon="document-text-outline"
          message={t('form.draftRestored')}
          action={{ label: t('form.startOver'), onPress: form.startOver }}
        />
      )}
      {children}
    </Screen>
  );
}
