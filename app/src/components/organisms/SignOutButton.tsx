import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../hooks/api/useSession';
import { Button } from '../atoms/Button';
import { ConfirmDialog } from './Dialogs';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('gate.signOut')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('gate.signOut')}
        message={t('gate.signOutWarning')}
        confirmLabel={t('gate.signOut')}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
