import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useAppNavigation } from '../../navigation/params';

/** Leads the directorate to all that was done to one record. */
export function AuditRow({
  subjectId,
}: {
  subjectId: string;
}): ReactElement | false {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    hasRole(useUser(), DIRECTORATE) && (
      <GroupRow
        icon="time"
        title={t('users.audit.title')}
        onPress={() => navigation.navigate('Audit', { subjectId })}
      />
    )
  );
}
