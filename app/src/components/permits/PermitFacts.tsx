import type { Permit } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { Group, GroupRow } from '../molecules/Group';
import { joinFacts } from '../organisms/Cards';

/** Who sent what to whom, and when. */
export function PermitFacts({ permit }: { permit: Permit }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { otherState, otherPassNo, deliveredTonnes } = permit;
  return (
    <Group>
      <GroupRow
        icon="business"
        title={permit.issuerName ?? permit.sourceNumber}
        subtitle={joinFacts([
          t('permits.issuer'),
          permit.sourceNumber,
          labels.district(permit.district),
        ])}
      />
      <GroupRow
        icon="flag"
        title={permit.destination}
        subtitle={t('permits.destination')}
      />
      {!!permit.receiverName && (
        <GroupRow
          icon="person"
          title={permit.receiverName}
          subtitle={t('permits.receiver')}
        />
      )}
      {!!(otherState ?? otherPassNo) && (
        <GroupRow
          icon="swap-horizontal"
          title={joinFacts([otherState, otherPassNo])}
          subtitle={t('permits.otherState')}
        />
      )}
      <GroupRow
        icon="create"
        title={t('permits.issuedAt')}
        value={labels.moment(permit.issuedAt)}
      />
      <GroupRow
        icon="time"
        title={t('permits.validUntil')}
        value={labels.moment(permit.validUntil)}
      />
      {deliveredTonnes !== null && (
        <GroupRow
          icon="download"
          tone={deliveredTonnes < permit.qtyTonnes ? 'caution' : 'good'}
          title={t('permits.received')}
          value={labels.tonnes(deliveredTonnes)}
        />
      )}
    </Group>
  );
}
