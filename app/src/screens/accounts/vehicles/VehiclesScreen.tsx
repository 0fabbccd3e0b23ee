import type { VehicleQuery } from '@mining-permits/contract/schemas/vehicles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, ListScreen, SearchField } from '../../../components';
import { useUser } from '../../../hooks/api/useSession';
import { useVehicles } from '../../../hooks/api/useVehicles';
import { useDebounced } from '../../../hooks/useDebounced';
import type { ScreenProps } from '../../../navigation/params';
import { VEHICLE_TONES, VehicleCard } from './VehicleCard';

const FILTERS = ['unchecked', 'blocked'] as const;

/** A transporter's own fleet; for an officer, the state's. */
export function VehiclesScreen({
  navigation,
}: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation();
  const own = useUser().role === 'transporter';
  const [typed, setTyped] = useState('');
  const [only, setOnly] = useState<VehicleQuery['only']>();
  const q = useDebounced(typed.trim());
  const onPress = (): void => navigation.navigate('NewVehicle');
  return (
    <ListScreen
      title={t(own ? 'vehicles.mine' : 'vehicles.title')}
      action={
        own ? { label: t('common.add'), icon: 'add', onPress } : undefined
      }
      list={useVehicles({ q, only })}
      renderItem={vehicle => <VehicleCard vehicle={vehicle} />}
      above={
        <>
          <SearchField
            label={t('vehicles.search')}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            maxLength={24}
          />
          <ChipRow>
            {FILTERS.map(filter => (
              <Chip
                key={filter}
                label={t(`vehicles.states.${filter}`)}
                tone={VEHICLE_TONES[filter]}
                selected={only === filter}
                onPress={() => setOnly(only === filter ? undefined : filter)}
              />
            ))}
          </ChipRow>
        </>
      }
      empty={
        own && !q && !only
          ? {
              icon: 'bus',
              message: t('vehicles.empty'),
              action: { label: t('vehicles.add'), onPress },
            }
          : { icon: 'search', message: t('common.noMatches') }
      }
    />
  );
}
