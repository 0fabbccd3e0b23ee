import { formatPosition } from '@mining-permits/contract/coordinates';
import type { LatLng } from '@mining-permits/contract/places';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filing, FilingKind } from '../../../api/endpoints/services';
import { Group, GroupRow, Hero, Section, Timeline } from '../../../components';
import { Attachments } from '../../../components/organisms/Attachments';
import { MapCard } from '../../../components/organisms/Map/MapCard';
import { useLabels } from '../../../hooks/useLabels';
import { placeAt } from '../../../services/towns/places';
import { STATE_TONES, useStatusOf } from '../looks';

/** A map, and the coordinates for when it cannot be shown. */
export function Whereabouts({ point }: { point: LatLng }): ReactElement {
  const { name } = placeAt(point);
  return (
    <>
      <MapCard
        size="compact"
        markers={[{ id: 'place', point, label: name, tone: 'accent' }]}
      />
      <Group>
        <GroupRow
          icon="location-outline"
          title={name}
          subtitle={formatPosition(point)}
        />
      </Group>
    </>
  );
}

interface FilingBodyProps {
  filing: Filing<FilingKind>;
  title: string;
  files: string[];
  /** Goes in the top card. */
  lead: ReactNode;
  children: ReactNode;
}

export function FilingBody({
  filing,
  title,
  files,
  lead,
  children,
}: FilingBodyProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const statusOf = useStatusOf();
  const { state, district, createdAt, sender, timeline } = filing;
  return (
    <>
      <Hero
        title={title}
        status={statusOf(state)}
        facts={[labels.district(district), labels.day(createdAt)]}
      >
        {lead}
      </Hero>
      {files.length > 0 && <Attachments fileUrls={files} />}
      {children}
      {sender && (
        <Group title={t('services.sender')}>
          <GroupRow
            icon="person-outline"
            title={sender.name ?? ''}
            value={sender.mobile}
          />
        </Group>
      )}
      <Section title={t('common.timeline')}>
        <Timeline entries={timeline} tones={STATE_TONES} />
      </Section>
    </>
  );
}
