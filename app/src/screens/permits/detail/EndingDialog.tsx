import type { PermitAction } from '@mining-permits/contract/enums';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ReasonDialog } from '../../../components';
import { DeliverySheet } from '../../../components/permits/DeliverySheet';
import { usePermitEnding } from '../../../hooks/api/usePermits';
import { useLabels } from '../../../hooks/useLabels';
import { showToast } from '../../../services/toast';

interface EndingDialogProps {
  permit: Permit;
  action: PermitAction;
  onClose: () => void;
}

/** Each way to end a permit is final, so each says what it does first. */
export function EndingDialog({
  permit,
  action,
  onClose,
}: EndingDialogProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const ending = usePermitEnding();
  if (action === 'deliver')
    return <DeliverySheet permit={permit} onClose={onClose} />;

  const end = async (reason?: string): Promise<void> => {
    await ending.mutateAsync({ id: permit.id, action, reason });
    showToast(t(`permits.${action}.done`));
  };
  const dialog = {
    visible: true,
    title: t(`permits.${action}.label`),
    message: t(`permits.${action}.message`, {
      tonnes: labels.tonnes(permit.qtyTonnes),
    }),
    confirmLabel: t(`permits.${action}.confirm`),
    danger: action !== 'unload',
    onClose,
  };
  return action === 'void' ? (
    <ReasonDialog {...dialog} onConfirm={end} />
  ) : (
    <ConfirmDialog {...dialog} onConfirm={() => end()} />
  );
}
