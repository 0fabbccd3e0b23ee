import { kmBetween } from '@mining-permits/contract/places';
import { formatPlate } from '@mining-permits/contract/plates';
import type {
  Permit,
  PermitDetail,
} from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  Hero,
  Panes,
  Text,
  Timeline,
  Touchable,
} from '../../../components';
import { MapCard } from '../../../components/organisms/Map/MapCard';
import { PermitFacts } from '../../../components/permits/PermitFacts';
import { useStanding } from '../../../components/permits/useStanding';
import { useLabels } from '../../../hooks/useLabels';
import { sizes } from '../../../theme';
import { PermitQr } from './PermitQr';

const STEP_TONES = {
  reused: 'danger',
  cancelled: 'danger',
  voided: 'danger',
  expired: 'danger',
  delivered: 'good',
} as const;

function Route({ permit }: { permit: Permit }): ReactElement {
  const { t } = useTranslation();
  const { loadingPoint: from, destPoint: to } = permit;
  return (
    <Column gap="sm">
      <MapCard
        markers={[
          {
            id: 'from',
            point: from,
            label: t('permits.loadingPoint'),
            tone: 'good',
            icon: 'business',
          },
          {
            id: 'to',
            point: to,
            label: permit.destination,
            tone: 'accent',
            icon: 'flag',
          },
        ]}
        lines={[{ points: [from, to], tone: 'accent' }]}
      />
      <Text variant="footnote">
        {t('permits.straightLine', { km: Math.round(kmBetween(from, to)) })}
      </Text>
    </Column>
  );
}

interface PermitBodyProps {
  permit: PermitDetail;
  onShowQr: () => void;
}

export function PermitBody({
  permit,
  onShowQr,
}: PermitBodyProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { status, timeLeft } = useStanding(permit);
  return (
    <>
      <Hero
        title={formatPlate(permit.vehicleRegNo)}
        status={status}
        facts={[
          labels.tonnes(permit.qtyTonnes),
          labels.mineral(permit.mineral),
        ]}
      >
        <Column gap="sm" align="center">
          <Touchable onPress={onShowQr}>
            <PermitQr permit={permit} side={sizes.qr} />
          </Touchable>
          <Text variant="cardTitle" selectable>
            {permit.number}
          </Text>
          <Text variant="calloutStrong" tone={timeLeft ? 'good' : status.tone}>
            {timeLeft
              ? t('permits.left', { time: timeLeft })
              : t('permits.over')}
          </Text>
        </Column>
      </Hero>
      <Panes
        panes={[
          {
            label: t('common.details'),
            content: <PermitFacts permit={permit} />,
          },
          { label: t('permits.route'), content: <Route permit={permit} /> },
          {
            label: t('common.timeline'),
            content: permit.timeline.length ? (
              <Timeline entries={permit.timeline} tones={STEP_TONES} />
            ) : (
              <EmptyState
                icon="cloud-offline-outline"
                message={t('permits.noTimeline')}
              />
            ),
          },
        ]}
      />
    </>
  );
}
