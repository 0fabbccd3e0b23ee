import { formatNumber } from '@mining-permits/contract/quantities';
import type { ReportQuery } from '@mining-permits/contract/schemas/reports';
import { MINUTE_MS } from '@mining-permits/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Group,
  GroupRow,
  joinFacts,
  Loaded,
  SummaryCard,
} from '../../components';
import { useReport } from '../../hooks/api/useReports';
import { useLabels } from '../../hooks/useLabels';
import { Trend } from './Trend';

interface PaneProps {
  query: ReportQuery;
}

const MAX_ROWS = 50;
const NEARLY_FULL_PERCENT = 90;

/** The first rows of a report that has `all`. */
function Rows({
  title,
  rows,
  all = rows.length,
}: {
  title: string;
  rows: ReactElement[];
  all?: number;
}): ReactElement {
  const { t } = useTranslation();
  const shown = rows.slice(0, MAX_ROWS);
  if (all === 0)
    return <EmptyState icon="bar-chart-outline" message={t('reports.empty')} />;
  const footnote = t('reports.firstRows', {
    shown: shown.length,
    all: formatNumber(all),
  });
  return (
    <Group title={title} footnote={all > shown.length ? footnote : undefined}>
      {shown}
    </Group>
  );
}

export function PermitsPane({ query }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  return (
    <Loaded query={useReport('permits', query)}>
      {({ total, items, ...period }) => (
        <>
          <SummaryCard
            label={t('reports.names.permits')}
            figures={(['permits', 'tonnes', 'cancelled'] as const).map(key => ({
              label: t(`reports.columns.${key}`),
              value: formatNumber(Math.round(total[key])),
            }))}
          />
          {total.permits > 0 && <Trend report={period} />}
          <Rows
            title={t('reports.byPlace')}
            rows={items.map(
              ({ district, mineral, permits, tonnes, cancelled }) => (
                <GroupRow
                  key={district + mineral}
                  title={joinFacts([
                    labels.district(district),
                    labels.mineral(mineral),
                  ])}
                  subtitle={t('reports.permitFacts', {
                    permits: formatNumber(permits),
                    cancelled: formatNumber(cancelled),
                  })}
                  value={labels.tonnes(tonnes)}
                />
              )
            )}
          />
        </>
      )}
    </Loaded>
  );
}

export function CapsPane({ query }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  return (
    <Loaded query={useReport('caps', query)}>
      {({ year, leases, items }) => (
        <Rows
          title={t('reports.capsIn', { year })}
          all={leases}
          rows={items.map(lease => (
            <GroupRow
              key={lease.leaseId}
              title={joinFacts([lease.leaseNo, lease.ownerName])}
              subtitle={joinFacts([
                labels.district(lease.district),
                labels.mineral(lease.mineral),
                t('reports.usedOf', {
                  used: labels.tonnes(lease.usedTonnes),
                  cap: labels.tonnes(lease.capTonnes),
                }),
              ])}
              status={{
                label: `${lease.usedPercent}%`,
                tone:
                  lease.usedPercent >= NEARLY_FULL_PERCENT
                    ? 'danger'
                    : 'neutral',
              }}
            />
          ))}
        />
      )}
    </Loaded>
  );
}

export function AlertsPane({ query }: PaneProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const duration = (minutes: number | null): string =>
    minutes === null ? '–' : labels.duration(minutes * MINUTE_MS);
  return (
    <Loaded query={useReport('alerts', query)}>
      {({ total, items }) => (
        <>
          <SummaryCard
            label={t('reports.names.alerts')}
            figures={[
              {
                label: t('reports.columns.raised'),
                value: formatNumber(total.raised),
              },
              {
                label: t('reports.columns.resolved'),
                value: formatNumber(total.resolved),
              },
              {
                label: t('reports.toResolve'),
                value: duration(total.meanMinutesToResolve),
              },
            ]}
          />
          <Rows
            title={t('reports.byKind')}
            rows={items.map(
              ({ kind, raised, resolved, meanMinutesToResolve }) => (
                <GroupRow
                  key={kind}
                  title={t(`alerts.kinds.${kind}`)}
                  subtitle={
                    resolved
                      ? t('reports.resolvedIn', {
                          resolved: formatNumber(resolved),
                          time: duration(meanMinutesToResolve),
                        })
                      : t('reports.noneResolved')
                  }
                  value={formatNumber(raised)}
                />
              )
            )}
          />
        </>
      )}
    </Loaded>
  );
}
