import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../hooks/api/useSession';
import { Button } from '../atoms/Button';
import { TextButton } from '../atoms/TextButton';
import { ConfirmDialog } from './Dialogs';

/** `quiet` is for a form, where a full button would be taken for its submit. */
export function SignOutButton({ quiet }: { quiet?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const ask = { label: t('gate.signOut'), onPress: () => setAsking(true) };
  return (
    <>
      {quiet ? (
        <TextButton {...ask} />
      ) : (
        <Button variant="secondary" icon="log-out-outline" {...ask} />
      )}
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
