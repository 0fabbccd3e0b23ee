import type { Lease } from '@mining-permits/contract/schemas/sites';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/endpoints/sites';
import {
  DetailScreen,
  Group,
  GroupRow,
  Hero,
  Notice,
  Section,
  SummaryCard,
} from '../../../components';
import { Attachments } from '../../../components/organisms/Attachments';
import { useUser } from '../../../hooks/api/useSession';
import { useSite, useSiteDecision } from '../../../hooks/api/useSites';
import { useLabels } from '../../../hooks/useLabels';
import type { ScreenProps } from '../../../navigation/params';
import { ActDialog } from '../ActDialog';
import { AuditRow } from '../AuditRow';
import { SiteTerms } from './SiteTerms';
import { useSiteHeading } from './siteWords';

const DECISIONS = ['approve', 'reject'] as const;

const ownerOf = (site: Site): string =>
  'lesseeId' in site ? site.lesseeId : site.stockistId;

const papersOf = ({ fileUrl, change }: Site): string[] => [
  ...new Set([change?.fileUrl, fileUrl].flatMap(url => url ?? [])),
];

function CapUse({ annualCapTonnes, capUsedTonnes }: Lease): ReactElement {
  const { t } = useTranslation();
  const { tonnes } = useLabels();
  const left = Math.max(0, annualCapTonnes - capUsedTonnes);
  return (
    <SummaryCard
      label={t('sites.thisYear')}
      figures={[
        { label: t('sites.capUsed'), value: tonnes(capUsedTonnes) },
        {
          label: t('sites.capLeft'),
          value: tonnes(left),
          tone: left ? 'good' : 'danger',
        },
      ]}
    />
  );
}

export function SiteScreen({
  route,
  navigation,
}: ScreenProps<'Site'>): ReactElement {
  const { id, requestId = '' } = route.params;
  const kind = route.params.kind === 'lease' ? 'lease' : 'stockyard';
  const { t } = useTranslation();
  const me = useUser();
  const headingOf = useSiteHeading();
  const decision = useSiteDecision(requestId);
  const [asking, setAsking] = useState<(typeof DECISIONS)[number]>();
  return (
    <DetailScreen
      title={t(`sites.${kind}.title`)}
      query={useSite(kind, id, requestId)}
      actions={site =>
        ownerOf(site) === me.id
          ? [
              {
                label: t('sites.change'),
                onPress: () => navigation.navigate('ChangeSite', { id }),
              },
            ]
          : DECISIONS.map(
              act =>
                !!requestId &&
                (site.change?.state ?? site.status) === 'pending' && {
                  label: t(`users.${act}`),
                  onPress: () => setAsking(act),
                }
            )
      }
    >
      {site => (
        <>
          <Hero {...headingOf(site)} />
          {!!site.statusReason && (
            <Notice
              tone="danger"
              title={t('common.reason')}
              message={site.statusReason}
            />
          )}
          {'leaseNo' in site && site.status === 'approved' && (
            <CapUse {...site} />
          )}
          <SiteTerms site={site} />
          {papersOf(site).length > 0 && (
            <Section title={t(`sites.${kind}.paper`)}>
              <Attachments fileUrls={papersOf(site)} />
            </Section>
          )}
          {ownerOf(site) !== me.id && (
            <Group>
              <GroupRow
                icon="person"
                title={t('sites.owner')}
                subtitle={site.ownerName}
                onPress={() => navigation.push('User', { id: ownerOf(site) })}
              />
              <AuditRow subjectId={id} />
            </Group>
          )}
          {DECISIONS.map(act => (
            <ActDialog
              key={act}
              visible={asking === act}
              label={t(`users.${act}`)}
              message={t(
                act === 'approve'
                  ? 'users.approvals.siteHelp'
                  : 'users.rejectHelp'
              )}
              needsReason={act === 'reject'}
              danger={act === 'reject'}
              onConfirm={reason => decision.mutateAsync({ act, reason })}
              onClose={() => setAsking(undefined)}
            />
          ))}
        </>
      )}
    </DetailScreen>
  );
}
