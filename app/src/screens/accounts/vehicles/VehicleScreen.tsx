import { DIRECTORATE, hasRole, OFFICERS } from '@mining-permits/contract/roles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailScreen,
  Figures,
  Group,
  GroupRow,
  Hero,
  Notice,
  Section,
  Text,
} from '../../../components';
import { Attachments } from '../../../components/organisms/Attachments';
import { useUser } from '../../../hooks/api/useSession';
import { useVehicle, useVehicleDecision } from '../../../hooks/api/useVehicles';
import type { ScreenProps } from '../../../navigation/params';
import { ActDialog } from '../ActDialog';
import { AuditRow } from '../AuditRow';
import { useVehicleWords } from './VehicleCard';

const ACTS = ['check', 'block', 'unblock'] as const;

export function VehicleScreen({
  route,
  navigation,
}: ScreenProps<'Vehicle'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const me = useUser();
  const officer = hasRole(me, OFFICERS);
  const wordsOf = useVehicleWords();
  const decision = useVehicleDecision(id);
  const [asking, setAsking] = useState<(typeof ACTS)[number]>();
  const offer = (act: (typeof ACTS)[number]) => ({
    label: t(`vehicles.${act}`),
    variant: act === 'check' ? ('primary' as const) : ('secondary' as const),
    onPress: () => setAsking(act),
  });
  return (
    <DetailScreen
      title={t('common.vehicle')}
      query={useVehicle(id)}
      actions={({ checked, blocked }) =>
        officer
          ? [!checked && offer('check'), offer(blocked ? 'unblock' : 'block')]
          : [
              {
                label: t('vehicles.edit'),
                onPress: () => navigation.navigate('EditVehicle', { id }),
              },
            ]
      }
    >
      {vehicle => (
        <>
          <Hero {...wordsOf(vehicle)}>
            <Figures figures={wordsOf(vehicle).figures} />
          </Hero>
          {!!vehicle.blockReason && (
            <Notice
              tone="danger"
              title={t('common.reason')}
              message={vehicle.blockReason}
            />
          )}
          {!officer && !vehicle.checked && !vehicle.blocked && (
            <Notice tone="caution" message={t('vehicles.uncheckedHelp')} />
          )}
          <Section title={t('vehicles.rc')}>
            {vehicle.fileUrl ? (
              <Attachments fileUrls={[vehicle.fileUrl]} />
            ) : (
              <Text variant="footnote">{t('vehicles.noRc')}</Text>
            )}
          </Section>
          {officer && (
            <Group>
              <GroupRow
                icon="person"
                title={t('vehicles.owner')}
                subtitle={vehicle.transporterName}
                // A district officer may not open an owner from another district.
                onPress={
                  hasRole(me, DIRECTORATE)
                    ? () =>
                        navigation.push('User', { id: vehicle.transporterId })
                    : undefined
                }
              />
              <GroupRow
                icon="swap-horizontal"
                title={t('vehicles.move')}
                onPress={() => navigation.navigate('MoveVehicle', { id })}
              />
              <AuditRow subjectId={id} />
            </Group>
          )}
          {ACTS.map(act => (
            <ActDialog
              key={act}
              visible={asking === act}
              label={t(`vehicles.${act}`)}
              message={t(`vehicles.${act}Help`)}
              needsReason={act !== 'check'}
              danger={act === 'block'}
              onConfirm={reason =>
                decision.mutateAsync(
                  act === 'check' ? { act, ...vehicle } : { act, reason }
                )
              }
              onClose={() => setAsking(undefined)}
            />
          ))}
        </>
      )}
    </DetailScreen>
  );
}
