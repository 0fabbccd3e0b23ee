import { formatPlate } from '@mining-permits/contract/plates';
import type {
  Alert,
  AlertGroup,
} from '@mining-permits/contract/schemas/alerts';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row } from '../../../components';
import {
  AlertCard,
  PlateGroupCard,
} from '../../../components/surveillance/AlertCard';

interface QueueCardProps {
  alert: Alert;
  group: AlertGroup | undefined;
  checked: boolean | undefined;
  highlighted: boolean;
  withDistrict: boolean;
  onOpen: (alert: Alert, group?: AlertGroup) => void;
  onToggle: (ids: string[]) => void;
  /** Given where the map stays in view beside the list. */
  onLocate?: (alert: Alert) => void;
}

/** Memoised: a refresh or a tick redraws only the rows that it changed. */
export const QueueCard = memo(function QueueCard({
  alert,
  group,
  withDistrict,
  onOpen,
  onToggle,
  onLocate,
  ...look
}: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const toggle = (): void => onToggle(group?.alertIds ?? [alert.id]);
  const handling = {
    ...look,
    onPress: look.checked === undefined ? () => onOpen(alert, group) : toggle,
    onLongPress: toggle,
  };
  return (
    <Row>
      <Column grow>
        {group ? (
          <PlateGroupCard group={group} {...handling} />
        ) : (
          <AlertCard alert={alert} withDistrict={withDistrict} {...handling} />
        )}
      </Column>
      {onLocate && (
        <Button
          iconOnly
          variant="quiet"
          icon="locate"
          label={t('alerts.showOnMap', {
            plate: formatPlate(alert.vehicleRegNo),
          })}
          onPress={() => onLocate(alert)}
        />
      )}
    </Row>
  );
});
