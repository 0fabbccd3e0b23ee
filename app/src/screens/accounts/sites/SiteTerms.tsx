import { formatNumber } from '@mining-permits/contract/quantities';
import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type { Lease, Stockyard } from '@mining-permits/contract/schemas/sites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/endpoints/sites';
import {
  Group,
  GroupRow,
  joinFacts,
  Loaded,
  Notice,
} from '../../../components';
import { MapCard } from '../../../components/organisms/Map/MapCard';
import { useUser } from '../../../hooks/api/useSession';
import { useOverlaps } from '../../../hooks/api/useSites';
import { useTerms } from './siteWords';

const isRedrawn = (site: Site): boolean =>
  'boundary' in site &&
  !!site.change &&
  JSON.stringify(site.change.boundary) !== JSON.stringify(site.boundary);

/** In force in green, asked for in amber, and other people's land in red. */
function LeaseMap({ lease }: { lease: Lease }): ReactElement {
  const { t } = useTranslation();
  const reviewing = hasRole(useUser(), DIRECTORATE);
  const overlaps = useOverlaps(lease.id, reviewing);
  const drawn = isRedrawn(lease) && lease.change ? [lease.change] : [];
  return (
    <>
      {reviewing && (
        <Loaded query={overlaps} skeletonCards={1}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice tone="good" message={t('sites.overlap.none')} />
            ) : (
              items.map(other => (
                <Notice
                  key={other.leaseId}
                  tone="danger"
                  title={t('sites.overlap.title')}
                  message={joinFacts([
                    t('sites.overlap.shares', {
                      area: t('sites.hectares', {
                        value: formatNumber(other.overlapHa),
                      }),
                      lease: other.leaseNo,
                    }),
                    other.ownerName,
                    t(`sites.states.${other.status}`),
                  ])}
                />
              ))
            )
          }
        </Loaded>
      )}
      <MapCard
        polygons={[
          ...(overlaps.data?.items ?? []).map(({ boundary }) => ({
            boundary,
            tone: 'danger' as const,
          })),
          {
            boundary: lease.boundary,
            tone: lease.status === 'approved' ? 'good' : 'accent',
          },
          ...drawn.map(({ boundary }) => ({
            boundary,
            tone: 'accent' as const,
          })),
        ]}
      />
    </>
  );
}

function YardMap({ yard }: { yard: Stockyard }): ReactElement {
  const shown = yard.change ? [yard.change, yard] : [yard];
  return (
    <MapCard
      markers={shown.map(({ id, location }) => ({
        id,
        point: location,
        label: yard.licenceNo,
        icon: 'cube',
        tone: id === yard.id && yard.status === 'approved' ? 'good' : 'accent',
      }))}
    />
  );
}

/** Only what differs, each beside the value now in force. */
function AskedChange({ site }: { site: Site }): ReactElement | null {
  const { t } = useTranslation();
  const termsOf = useTerms();
  if (!site.change) return null;
  const { reason } = site.change;
  const present = termsOf(site);
  return (
    <Group
      title={t(reason ? 'sites.changes.rejected' : 'sites.changes.pending')}
    >
      {!!reason && (
        <GroupRow
          icon="close-circle"
          tone="danger"
          title={t('common.reason')}
          subtitle={reason}
        />
      )}
      {isRedrawn(site) && (
        <GroupRow
          icon="map"
          title={t('sites.boundary.label')}
          subtitle={t('sites.newBoundary')}
        />
      )}
      {termsOf(site.change).map(
        ({ icon, label, value }, at) =>
          value !== present[at]?.value && (
            <GroupRow
              key={icon}
              icon={icon}
              title={label}
              value={value}
              subtitle={t('sites.was', { value: present[at]?.value })}
            />
          )
      )}
      {site.change.fileUrl !== site.fileUrl && (
        <GroupRow icon="document" title={t('sites.newPaper')} />
      )}
    </Group>
  );
}

export function SiteTerms({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const termsOf = useTerms();
  return (
    <>
      {'boundary' in site ? <LeaseMap lease={site} /> : <YardMap yard={site} />}
      <AskedChange site={site} />
      <Group title={t('sites.terms')}>
        {termsOf(site).map(({ icon, label, value }) => (
          <GroupRow key={icon} icon={icon} title={label} value={value} />
        ))}
      </Group>
    </>
  );
}
