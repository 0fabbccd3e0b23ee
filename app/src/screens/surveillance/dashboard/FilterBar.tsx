import {
  ALERT_KINDS,
  ALERT_STATES,
  SEVERITIES,
} from '@mining-permits/contract/enums';
import type {
  AlertCounts,
  AlertFilters,
} from '@mining-permits/contract/schemas/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  FilterChip,
  Row,
  SearchField,
} from '../../../components';
import { SEVERITY_TONES } from '../../../components/surveillance/alertLooks';
import { DistrictChip } from '../../../components/surveillance/DistrictChip';
import { useLabels } from '../../../hooks/useLabels';

export interface QueueView extends AlertFilters {
  vehicle: string;
  byPlate: boolean;
}

interface FilterBarProps {
  view: QueueView;
  counts: AlertCounts | undefined;
  onChange: (change: Partial<QueueView>) => void;
}

export function FilterBar({
  view,
  counts,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const counted = (count?: number): string | undefined =>
    count === undefined ? undefined : labels.count(count);
  const unresolved =
    counts &&
    counts.state.open + counts.state.acknowledged + counts.state.escalated;
  const stateCounts = { ...counts?.state, unresolved };

  return (
    <Column gap="xs">
      <Row>
        <Column grow>
          <SearchField
            label={t('alerts.findPlate')}
            autoCapitalize="characters"
            maxLength={20}
            value={view.vehicle}
            onChangeText={vehicle => onChange({ vehicle })}
          />
        </Column>
        <Chip
          label={t('alerts.byPlate')}
          selected={view.byPlate}
          onPress={() => onChange({ byPlate: !view.byPlate })}
        />
      </Row>
      <ChipRow>
        {SEVERITIES.map(severity => (
          <Chip
            key={severity}
            label={t(`alerts.severities.${severity}`)}
            tone={SEVERITY_TONES[severity]}
            count={counted(counts?.severity[severity])}
            selected={view.severity === severity}
            onPress={() =>
              onChange({
                severity: view.severity === severity ? undefined : severity,
              })
            }
          />
        ))}
        <FilterChip
          label={t('common.status')}
          options={(['unresolved', ...ALERT_STATES] as const).map(value => ({
            value,
            label: t(`alerts.states.${value}`),
            count: counted(stateCounts[value]),
          }))}
          value={view.state}
          onChange={state => onChange({ state })}
        />
        <FilterChip
          label={t('alerts.kind')}
          options={ALERT_KINDS.map(value => ({
            value,
            label: t(`alerts.kinds.${value}`),
            count: counted(counts?.kind[value]),
          }))}
          value={view.kind}
          onChange={kind => onChange({ kind })}
        />
        <DistrictChip
          value={view.district}
          onChange={district => onChange({ district })}
        />
      </ChipRow>
    </Column>
  );
}
