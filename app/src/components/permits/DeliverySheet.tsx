import { formatPlate } from '@mining-permits/contract/plates';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermitEnding } from '../../hooks/api/usePermits';
import { useAppForm } from '../../hooks/useAppForm';
import { useLabels } from '../../hooks/useLabels';
import { showToast } from '../../services/toast';
import { numberOf } from '../../utils/typed';
import { TonnesField } from '../form/NumberField';
import { FormSheet } from '../organisms/Dialogs';

interface DeliverySheetProps {
  permit: Permit;
  onClose: () => void;
}

/** The receiver confirms the whole load, or as much of it as arrived. */
export function DeliverySheet({
  permit,
  onClose,
}: DeliverySheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const ending = usePermitEnding();
  const form = useAppForm({
    defaults: { qtyTonnes: String(permit.qtyTonnes) },
  });
  const onPress = form.submit(async values => {
    await ending.mutateAsync({
      id: permit.id,
      action: 'deliver',
      qtyTonnes: numberOf(values.qtyTonnes),
    });
    showToast(t('permits.deliver.done'));
    onClose();
  });
  return (
    <FormSheet
      visible
      title={t('permits.deliver.label')}
      message={t('permits.deliver.message', {
        plate: formatPlate(permit.vehicleRegNo),
        tonnes: labels.tonnes(permit.qtyTonnes),
        mineral: labels.mineral(permit.mineral),
      })}
      form={form}
      submit={{ label: t('permits.deliver.confirm'), onPress }}
      onClose={onClose}
    >
      <TonnesField
        control={form.control}
        name="qtyTonnes"
        label={t('permits.deliver.arrived')}
        max={permit.qtyTonnes}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
