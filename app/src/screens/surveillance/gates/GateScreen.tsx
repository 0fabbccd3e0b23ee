import { formatPosition } from '@mining-permits/contract/coordinates';
import type { KeyedCheckpoint } from '@mining-permits/contract/schemas/gates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  DetailScreen,
  Group,
  GroupRow,
  Hero,
  Notice,
} from '../../../components';
import { MapCard } from '../../../components/organisms/Map/MapCard';
import {
  useGate,
  useGateRetirement,
  useKeyRotation,
} from '../../../hooks/api/useGates';
import { useLabels } from '../../../hooks/useLabels';
import type { ScreenProps } from '../../../navigation/params';
import { GateKey } from './GateKey';
import { MARK_TONES, markOf, useGateWords } from './useGateWords';

const FAULTS = ['silent', 'wrongClock'] as const;
const CHANGES = ['rotate', 'retire'] as const;

export function GateScreen({ route }: ScreenProps<'Gate'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const labels = useLabels();
  const wordsOf = useGateWords();
  const query = useGate(id);
  const rotation = useKeyRotation();
  const retirement = useGateRetirement();
  const [asking, setAsking] = useState<(typeof CHANGES)[number]>();
  const [rekeyed, setRekeyed] = useState<KeyedCheckpoint>();

  if (rekeyed)
    return <GateKey gate={rekeyed} onDone={() => setRekeyed(undefined)} />;
  return (
    <DetailScreen
      query={query}
      title={t('alertDetail.gate')}
      actions={({ retiredAt }) =>
        CHANGES.map(
          change =>
            !retiredAt && {
              label: t(`gates.${change}`),
              variant: change === 'retire' ? 'danger' : 'secondary',
              onPress: () => setAsking(change),
            }
        )
      }
    >
      {gate => (
        <>
          <Hero {...wordsOf(gate)} />
          {FAULTS.map(
            fault =>
              gate[fault] && (
                <Notice
                  key={fault}
                  tone="caution"
                  message={t(`gates.advice.${fault}`)}
                />
              )
          )}
          <MapCard
            markers={[
              {
                id,
                point: gate.location,
                label: gate.name,
                tone: MARK_TONES[markOf(gate)],
                icon: 'videocam',
              },
            ]}
          />
          <Group>
            <GroupRow
              icon="location"
              title={t('gates.location')}
              subtitle={formatPosition(gate.location)}
            />
            <GroupRow
              icon="calendar"
              title={t('gates.added')}
              value={labels.day(gate.createdAt)}
            />
          </Group>
          {asking && (
            <ConfirmDialog
              visible
              danger
              title={t(`gates.${asking}`)}
              message={t(`gates.${asking}Help`)}
              confirmLabel={t(`gates.${asking}`)}
              onConfirm={async () =>
                asking === 'rotate'
                  ? setRekeyed(await rotation.mutateAsync(id))
                  : retirement.mutateAsync(id)
              }
              onClose={() => setAsking(undefined)}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}
