import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ReportName, reportsApi } from '../../api/endpoints/reports';
import { Button, FilterChip, Row, Screen, Segments } from '../../components';
import { DaysChip } from '../../components/organisms/DaysChip';
import { useDownload } from '../../hooks/api/useFiles';
import { REPORTS_KEY } from '../../hooks/api/useReports';
import { useLabels } from '../../hooks/useLabels';
import { useDistrictOptions } from '../../hooks/useOptions';
import { AlertsPane, CapsPane, PermitsPane } from './panes';
import { PRESETS, presetsAt } from './periods';

const PANES = { permits: PermitsPane, caps: CapsPane, alerts: AlertsPane };
const NAMES = Object.keys(PANES) as ReportName[];

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const client = useQueryClient();
  const download = useDownload();
  const districts = useDistrictOptions();
  const [name, setName] = useState<ReportName>('permits');
  const presets = presetsAt(new Date());
  const [period, setPeriod] = useState(presets.month);
  const [district, setDistrict] = useState<string>();
  const query = { ...period, district };
  const Pane = PANES[name];
  return (
    <Screen
      title={t('reports.title')}
      subtitle={`${labels.day(period.from)} – ${labels.day(period.to)}`}
      onRefresh={() => client.invalidateQueries({ queryKey: REPORTS_KEY })}
      footer={
        <Button
          icon="download-outline"
          label={t('reports.export')}
          busy={download.isPending}
          onPress={() => download.mutate(reportsApi.csv(name, query))}
        />
      }
    >
      <Segments
        options={NAMES.map(value => ({
          value,
          label: t(`reports.names.${value}`),
        }))}
        value={name}
        onChange={setName}
      />
      <Row wrap>
        <DaysChip
          value={period}
          presets={PRESETS.map(each => ({
            label: t(`reports.periods.${each}`),
            days: presets[each],
          }))}
          onChange={days => days && setPeriod(days)}
        />
        <FilterChip
          label={t('common.district')}
          options={districts}
          value={district}
          onChange={setDistrict}
        />
      </Row>
      <Pane query={query} />
    </Screen>
  );
}
