import { formatPlate } from '@mining-permits/contract/plates';
import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, GroupRow } from '../../../components';
import { ProtectedImage } from '../../../components/organisms/Attachments';
import { useLabels } from '../../../hooks/useLabels';
import { useAppNavigation } from '../../../navigation/params';
import { useEventWords } from '../useEventWords';
import type { AlertDialog } from './AlertDialogs';
import { SightingMap } from './SightingMap';

interface EventPaneProps {
  alert: AlertDetail;
  onAsk: (dialog: AlertDialog) => void;
}

export function EventPane({ alert, onAsk }: EventPaneProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const words = useEventWords();
  const navigation = useAppNavigation();
  const { event, vehicle, actions } = alert;
  const { reading } = event;
  return (
    <>
      {!!event.photoUrl && (
        <ProtectedImage
          large
          fileUrl={event.photoUrl}
          label={t('alertDetail.photo')}
        />
      )}
      <SightingMap alert={alert} />
      <Group title={t('alertDetail.panes.event')}>
        <GroupRow
          icon="videocam"
          title={event.checkpointName}
          subtitle={t('alertDetail.gate')}
          onPress={() =>
            navigation.navigate('Gate', { id: event.checkpointId })
          }
        />
        <GroupRow
          icon="time"
          title={t('alertDetail.seen')}
          value={labels.moment(event.capturedAt)}
        />
        <GroupRow
          icon="scale"
          title={t('alertDetail.load')}
          value={words.load(event)}
        />
        {event.grossTonnes !== null && (
          <GroupRow
            icon="speedometer"
            title={t('alertDetail.gross')}
            value={labels.tonnes(event.grossTonnes)}
          />
        )}
        {!!event.firstReading && (
          <GroupRow
            icon="text"
            title={t('alertDetail.firstReading')}
            value={formatPlate(event.firstReading)}
          />
        )}
        {reading && (
          <GroupRow
            icon="sparkles"
            title={t('alertDetail.photoReading')}
            subtitle={
              reading.plate &&
              t('alertDetail.confidence', {
                percent: Math.floor(reading.confidence * 100),
              })
            }
            value={
              reading.plate
                ? formatPlate(reading.plate)
                : t('alertDetail.noPlateFound')
            }
          />
        )}
      </Group>
      <Group title={t('common.vehicle')}>
        {vehicle ? (
          <GroupRow
            icon="bus"
            title={vehicle.ownerName}
            subtitle={t('alertDetail.capacity', {
              tonnes: labels.tonnes(vehicle.capacityTonnes),
            })}
            status={
              vehicle.blocked
                ? { label: t('alertDetail.blocked'), tone: 'danger' }
                : undefined
            }
          />
        ) : (
          <GroupRow
            icon="help"
            tone="neutral"
            title={t('alertDetail.unregistered')}
          />
        )}
        {actions.includes('correct_plate') && (
          <GroupRow
            icon="create"
            title={t('alertDetail.correctPlate')}
            onPress={() => onAsk('plate')}
          />
        )}
        {actions.includes('block_vehicle') && (
          <GroupRow
            icon="hand-left"
            tone="danger"
            title={t('alertDetail.steps.block-vehicle.label')}
            onPress={() => onAsk('block-vehicle')}
          />
        )}
      </Group>
    </>
  );
}
