import { formatPlate } from '@mining-permits/contract/plates';
import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Actions,
  DetailScreen,
  Hero,
  Notice,
  Panes,
  Text,
  Timeline,
} from '../../../components';
import {
  SEVERITY_TONES,
  STATE_TONES,
} from '../../../components/surveillance/alertLooks';
import { useAlert, useAlertStep } from '../../../hooks/api/useAlerts';
import { useLabels } from '../../../hooks/useLabels';
import type { ScreenProps } from '../../../navigation/params';
import { AlertDialogs, type AlertDialog } from './AlertDialogs';
import { EventPane } from './EventPane';
import { HistoryPane } from './HistoryPane';
import { PermitPane } from './PermitPane';

export function AlertDetailScreen({
  route,
}: ScreenProps<'AlertDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const labels = useLabels();
  const query = useAlert(id);
  const step = useAlertStep();
  const [dialog, setDialog] = useState<AlertDialog>();

  const actionsOf = ({ actions }: AlertDetail): Actions => [
    actions.includes('acknowledge') && {
      label: t('alertDetail.acknowledge'),
      busy: step.isPending,
      onPress: () => step.mutate({ id, step: 'acknowledge' }),
    },
    actions.includes('resolve') && {
      label: t('alertDetail.steps.resolve.label'),
      onPress: () => setDialog('resolve'),
    },
    actions.includes('escalate') && {
      label: t('alertDetail.steps.escalate.label'),
      onPress: () => setDialog('escalate'),
    },
  ];

  const timelineOf = ({ timeline }: AlertDetail) =>
    timeline.map(({ note, ...entry }) =>
      note
        ? {
            ...entry,
            message: t('alertDetail.withNote', {
              message: entry.message,
              note,
            }),
          }
        : entry
    );

  const shown = query.data;
  return (
    <DetailScreen
      query={query}
      title={t('alertDetail.title')}
      status={
        shown && {
          label: t(`alerts.states.${shown.state}`),
          tone: STATE_TONES[shown.state],
        }
      }
      actions={actionsOf}
    >
      {alert => (
        <>
          <Hero
            title={t(`alerts.kinds.${alert.kind}`)}
            status={{
              label: t(`alerts.severities.${alert.severity}`),
              tone: SEVERITY_TONES[alert.severity],
            }}
            facts={[
              labels.moment(alert.capturedAt),
              alert.checkpointName,
              labels.district(alert.district),
            ]}
          >
            <Text variant="plate" selectable>
              {formatPlate(alert.vehicleRegNo)}
            </Text>
            <Text variant="callout">{alert.evidence.message}</Text>
          </Hero>
          {alert.hints.map(({ kind, message }) => (
            <Notice
              key={kind}
              icon="bulb"
              title={t('alertDetail.hint')}
              message={message}
            />
          ))}
          <Panes
            panes={[
              {
                label: t('alertDetail.panes.event'),
                content: <EventPane alert={alert} onAsk={setDialog} />,
              },
              {
                label: t('alertDetail.panes.permit'),
                content: <PermitPane permit={alert.permit} />,
              },
              {
                label: t('alertDetail.panes.history'),
                content: <HistoryPane alert={alert} />,
              },
              {
                label: t('common.timeline'),
                content: <Timeline entries={timelineOf(alert)} />,
              },
            ]}
          />
          <AlertDialogs
            key={id}
            alert={alert}
            open={dialog}
            onClose={() => setDialog(undefined)}
          />
        </>
      )}
    </DetailScreen>
  );
}
