import { formatNumber } from '@mining-permits/contract/quantities';
import type { Job } from '@mining-permits/contract/schemas/market';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  ListScreen,
  Notice,
  PickerButton,
  RecordCard,
  Text,
} from '../../components';
import { PlaceSheet } from '../../components/organisms/PlaceSheet';
import { useJobAcceptance, useJobs } from '../../hooks/api/useMarket';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import type { ScreenProps } from '../../navigation/params';
import { currentPosition, type PositionResult } from '../../services/position';
import { type Place, placeAt } from '../../services/towns/places';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { district } = useUser();
  const [position, setPosition] = useState<PositionResult>();
  const [picked, setPicked] = useState<Place>();
  const [picking, setPicking] = useState(false);
  const [chosen, setChosen] = useState<Job>();
  const accept = useJobAcceptance();
  useEffect(() => void currentPosition().then(setPosition), []);

  // Until there is a place, the server measures from the district's headquarters.
  const place =
    picked ?? (typeof position === 'object' ? placeAt(position) : undefined);
  const km = (value: number): string =>
    t('market.km', { km: formatNumber(Math.round(value)) });
  const routeOf = (job: Job): string =>
    t('market.fromTo', {
      from: placeAt(job.pickupPoint).name,
      to: placeAt(job.deliveryPoint).name,
    });

  return (
    <ListScreen
      title={t('common.tabs.Jobs')}
      action={{
        label: t('market.myJobs'),
        onPress: () => navigation.navigate('Orders'),
      }}
      list={useJobs(place?.point)}
      empty={{ icon: 'navigate-outline', message: t('market.noJobs') }}
      above={
        <>
          {position && !place && (
            <Notice tone="caution" message={t('market.pickPlace')} />
          )}
          <Text variant="label">{t('market.near')}</Text>
          <PickerButton
            icon="location-outline"
            label={t('market.near')}
            value={place?.name ?? labels.district(district ?? '')}
            onPress={() => setPicking(true)}
          />
        </>
      }
      renderItem={job => (
        <RecordCard
          title={labels.mineral(job.mineral)}
          status={{ label: t('market.acceptJob'), tone: 'accent' }}
          facts={[routeOf(job), job.sellerName]}
          figures={[
            {
              label: t('common.quantity'),
              value: labels.tonnes(job.qtyTonnes),
            },
            { label: t('market.toPickup'), value: km(job.distanceKm) },
            { label: t('market.trip'), value: km(job.routeKm) },
          ]}
          onPress={() => setChosen(job)}
        />
      )}
    >
      {picking && (
        <PlaceSheet
          title={t('market.near')}
          value={place}
          onPick={setPicked}
          onClose={() => setPicking(false)}
        />
      )}
      {chosen && (
        <ConfirmDialog
          visible
          title={t('market.acceptJob')}
          confirmLabel={t('market.acceptJob')}
          message={t('market.acceptJobHint', {
            tonnes: labels.tonnes(chosen.qtyTonnes),
            mineral: labels.mineral(chosen.mineral),
            route: routeOf(chosen),
          })}
          onConfirm={async () => {
            const { id } = await accept.mutateAsync(chosen.id);
            navigation.navigate('OrderDetail', { id });
          }}
          onClose={() => setChosen(undefined)}
        />
      )}
    </ListScreen>
  );
}
