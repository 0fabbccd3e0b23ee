import { formatPlate } from '@mining-permits/contract/plates';
import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, ReasonDialog } from '../../../components';
import { useAlertStep } from '../../../hooks/api/useAlerts';
import { usePlateCorrection } from '../../../hooks/api/useEvents';
import { useAppForm } from '../../../hooks/useAppForm';
import { showToast } from '../../../services/toast';
import { PhotoAndPlate } from '../PhotoAndPlate';
import { useEventWords } from '../useEventWords';

const NOTED_STEPS = ['resolve', 'escalate', 'block-vehicle'] as const;
export type AlertDialog = (typeof NOTED_STEPS)[number] | 'plate';

interface DialogsProps {
  alert: AlertDetail;
  onClose: () => void;
}

function PlateSheet({
  alert: { event, vehicleRegNo },
  onClose,
}: DialogsProps): ReactElement {
  const { t } = useTranslation();
  const correction = usePlateCorrection();
  const { announceJudged } = useEventWords();
  const form = useAppForm({
    defaults: { vehicleRegNo: formatPlate(event.vehicleRegNo ?? vehicleRegNo) },
  });
  const onPress = form.submit(async values => {
    announceJudged(await correction.mutateAsync({ id: event.id, ...values }));
    onClose();
  });
  return (
    <FormSheet
      visible
      title={t('alertDetail.correctPlate')}
      message={t('alertDetail.correctHelp')}
      form={form}
      submit={{ label: t('common.save'), onPress }}
      onClose={onClose}
    >
      <PhotoAndPlate photoUrl={event.photoUrl} control={form.control} />
    </FormSheet>
  );
}

export function AlertDialogs({
  open,
  alert,
  onClose,
}: DialogsProps & { open: AlertDialog | undefined }): ReactElement {
  const { t } = useTranslation();
  const write = useAlertStep();
  return (
    <>
      {NOTED_STEPS.map(step => (
        <ReasonDialog
          key={step}
          visible={open === step}
          title={t(`alertDetail.steps.${step}.label`)}
          message={t(`alertDetail.steps.${step}.help`)}
          confirmLabel={t(`alertDetail.steps.${step}.label`)}
          fieldLabel={t('alertDetail.note')}
          optional={step === 'escalate'}
          danger={step === 'block-vehicle'}
          onConfirm={async note => {
            await write.mutateAsync({ id: alert.id, step, note });
            showToast(t(`alertDetail.steps.${step}.done`));
          }}
          onClose={onClose}
        />
      ))}
      {open === 'plate' && <PlateSheet alert={alert} onClose={onClose} />}
    </>
  );
}
