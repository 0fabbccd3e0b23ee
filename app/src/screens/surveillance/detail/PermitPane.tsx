import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Group, GroupRow } from '../../../components';
import { useLabels } from '../../../hooks/useLabels';
import { useAppNavigation } from '../../../navigation/params';

export function PermitPane({
  permit,
}: Pick<AlertDetail, 'permit'>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  if (!permit)
    return (
      <EmptyState icon="document-outline" message={t('alertDetail.noPermit')} />
    );
  return (
    <Group>
      <GroupRow
        icon="document-text"
        title={permit.number}
        subtitle={t(`permits.states.${permit.state}`)}
        onPress={() => navigation.navigate('PermitDetail', { id: permit.id })}
      />
      <GroupRow
        icon="layers"
        title={labels.mineral(permit.mineral)}
        value={labels.tonnes(permit.qtyTonnes)}
      />
      <GroupRow
        icon="person"
        title={permit.issuerName}
        subtitle={t('permits.issuer')}
      />
      <GroupRow
        icon="flag"
        title={permit.destination}
        subtitle={t('permits.destination')}
      />
      <GroupRow
        icon="time"
        title={t('permits.issuedAt')}
        value={labels.moment(permit.issuedAt)}
      />
      <GroupRow
        icon="hourglass"
        title={t('permits.validUntil')}
        value={labels.moment(permit.validUntil)}
      />
    </Group>
  );
}
