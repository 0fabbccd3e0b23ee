import { formatPlate } from '@mining-permits/contract/plates';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { RecordCard } from '../organisms/Cards';
import { useStanding } from './useStanding';

interface PermitCardProps {
  permit: Permit;
  onPress: () => void;
}

/** Named by its plate, which is what people know a trip by. */
export function PermitCard({ permit, onPress }: PermitCardProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { status, timeLeft } = useStanding(permit);
  return (
    <RecordCard
      title={formatPlate(permit.vehicleRegNo)}
      status={status}
      facts={[permit.number, permit.destination]}
      figures={[
        { value: labels.tonnes(permit.qtyTonnes), label: t('common.quantity') },
        { value: labels.mineral(permit.mineral), label: t('common.mineral') },
        timeLeft
          ? { value: timeLeft, label: t('permits.timeLeft') }
          : {
              value: labels.moment(permit.issuedAt),
              label: t('permits.issuedAt'),
            },
      ]}
      onPress={onPress}
    />
  );
}
