import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeldScreen } from './HeldScreen';

export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeldScreen
      title={t('gate.account')}
      icon="ban-outline"
      tone="danger"
      headline={t('gate.suspended')}
      help={t('gate.suspendedHelp')}
    />
  );
}
