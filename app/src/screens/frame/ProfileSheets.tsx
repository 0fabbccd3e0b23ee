import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, NameField, PasswordField } from '../../components';
import {
  usePasswordChange,
  useProfileChange,
  useUser,
} from '../../hooks/api/useSession';
import { useAppForm } from '../../hooks/useAppForm';
import { showToast } from '../../services/toast';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const change = useProfileChange();
  const form = useAppForm({ defaults: { name: useUser().name ?? '' } });
  const onPress = form.submit(async values => {
    await change.mutateAsync(values);
    showToast(t('common.saved'));
    onClose();
  });
  return (
    <FormSheet
      visible
      title={t('frame.changeName')}
      form={form}
      submit={{ label: t('common.save'), onPress }}
      onClose={onClose}
    >
      <NameField control={form.control} name="name" />
    </FormSheet>
  );
}

export function PasswordSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const change = usePasswordChange();
  const form = useAppForm({
    defaults: { currentPassword: '', newPassword: '' },
  });
  const onPress = form.submit(async values => {
    await change.mutateAsync(values);
    showToast(t('frame.passwordChanged'));
    onClose();
  });
  return (
    <FormSheet
      visible
      title={t('frame.changePassword')}
      message={t('frame.passwordHelp')}
      form={form}
      submit={{ label: t('common.save'), onPress }}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('frame.currentPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('gate.newPassword')}
      />
    </FormSheet>
  );
}
