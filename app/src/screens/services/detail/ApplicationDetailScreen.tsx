import {
  APPLICATION_ACTIONS,
  type ApplicationAction,
  needsRemarks,
} from '@mining-permits/contract/eservices';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen, ReasonDialog, Text } from '../../../components';
import { useFiling, useMoveFiling } from '../../../hooks/api/useFilings';
import type { ScreenProps } from '../../../navigation/params';
import { ApplicationFields } from './ApplicationFields';
import { FilingBody } from './parts';

export function ApplicationDetailScreen({
  route,
}: ScreenProps<'ApplicationDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useFiling('applications', route.params.id);
  const move = useMoveFiling('applications', route.params.id);
  const [asking, setAsking] = useState<ApplicationAction>();
  return (
    <DetailScreen
      title={t('services.application')}
      query={query}
      actions={({ actions }) =>
        actions.map(action => ({
          label: t(`services.actions.${action}`),
          onPress: () => setAsking(action),
        }))
      }
    >
      {application => (
        <FilingBody
          filing={application}
          title={t(`services.names.${application.serviceType}`)}
          files={application.attachments}
          lead={
            !!application.remarks && (
              <Text selectable>{application.remarks}</Text>
            )
          }
        >
          <ApplicationFields form={application} />
          {APPLICATION_ACTIONS.map(action => (
            <ReasonDialog
              key={action}
              visible={asking === action}
              title={t(`services.actions.${action}`)}
              message={t('services.senderReads')}
              fieldLabel={t('services.remarks')}
              optional={!needsRemarks(application.serviceType, action)}
              danger={action === 'reject'}
              confirmLabel={t(`services.actions.${action}`)}
              onConfirm={remarks => move.mutateAsync({ action, remarks })}
              onClose={() => setAsking(undefined)}
            />
          ))}
        </FilingBody>
      )}
    </DetailScreen>
  );
}
