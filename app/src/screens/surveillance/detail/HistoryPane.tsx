import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import type { CheckpointEvent } from '@mining-permits/contract/schemas/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Group,
  GroupRow,
  joinFacts,
  Loaded,
} from '../../../components';
import {
  KIND_ICONS,
  SEVERITY_TONES,
} from '../../../components/surveillance/alertLooks';
import { useVehicleHistory } from '../../../hooks/api/useEvents';
import { useLabels } from '../../../hooks/useLabels';
import { useAppNavigation } from '../../../navigation/params';
import { useEventWords } from '../useEventWords';

/** Where gates have seen this plate, newest first. */
export function HistoryPane({ alert }: { alert: AlertDetail }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const words = useEventWords();
  const navigation = useAppNavigation();
  const history = useVehicleHistory(
    alert.event.vehicleRegNo ?? alert.vehicleRegNo
  );

  const row = (event: CheckpointEvent): ReactElement => {
    const [first] = event.alerts;
    const other = event.alerts.find(({ id }) => id !== alert.id);
    return (
      <GroupRow
        key={event.id}
        icon={first ? KIND_ICONS[first.kind] : 'videocam'}
        tone={first ? SEVERITY_TONES[first.severity] : 'neutral'}
        title={event.checkpointName}
        subtitle={joinFacts([
          labels.moment(event.capturedAt),
          words.load(event),
          ...event.alerts.map(({ kind }) => t(`alerts.kinds.${kind}`)),
          event.id === alert.eventId && t('alertDetail.thisEvent'),
        ])}
        onPress={
          other && (() => navigation.push('AlertDetail', { id: other.id }))
        }
      />
    );
  };

  return (
    <Loaded query={{ ...history, data: history.items }}>
      {events => (
        <>
          <Group title={t('alertDetail.sightings')}>{events.map(row)}</Group>
          {history.hasMore && (
            <Button
              variant="secondary"
              label={t('alertDetail.earlier')}
              busy={history.isFetching}
              onPress={history.loadMore}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
