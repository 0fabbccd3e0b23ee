import { formatPlate } from '@mining-permits/contract/plates';
import type { Vehicle } from '@mining-permits/contract/schemas/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Figure, RecordCard, type Status } from '../../../components';
import { useUser } from '../../../hooks/api/useSession';
import { useLabels } from '../../../hooks/useLabels';
import { useAppNavigation } from '../../../navigation/params';

export const VEHICLE_TONES = {
  checked: 'good',
  unchecked: 'caution',
  blocked: 'danger',
} as const;

interface VehicleWords {
  title: string;
  status: Status;
  facts: (string | null | false)[];
  figures: Figure[];
}

export function useVehicleWords(): (vehicle: Vehicle) => VehicleWords {
  const { t } = useTranslation();
  const { tonnes } = useLabels();
  const me = useUser();
  return vehicle => {
    const state = vehicle.blocked
      ? 'blocked'
      : vehicle.checked
        ? 'checked'
        : 'unchecked';
    return {
      title: formatPlate(vehicle.regNo),
      status: {
        label: t(`vehicles.states.${state}`),
        tone: VEHICLE_TONES[state],
      },
      facts: [
        t(`vehicles.classes.${vehicle.class}`),
        vehicle.transporterId !== me.id && vehicle.transporterName,
      ],
      figures: [
        {
          label: t('vehicles.capacity'),
          value: tonnes(vehicle.capacityTonnes),
        },
        {
          label: t('vehicles.tare'),
          value: vehicle.tareTonnes ? tonnes(vehicle.tareTonnes) : '–',
        },
      ],
    };
  };
}

export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const navigation = useAppNavigation();
  const wordsOf = useVehicleWords();
  return (
    <RecordCard
      {...wordsOf(vehicle)}
      onPress={() => navigation.push('Vehicle', { id: vehicle.id })}
    />
  );
}
