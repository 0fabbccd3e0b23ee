import type { User } from '@mining-permits/contract/schemas/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { Group, GroupRow } from '../molecules/Group';

export function AccountDetails({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { name, mobile, role, district } = user;
  const rows = [
    ['person', t('common.name'), name],
    ['call', t('common.mobile'), mobile],
    ['briefcase', t('frame.role'), role && labels.role(role)],
    ['location', t('common.district'), district && labels.district(district)],
  ] as const;
  return (
    <Group title={t('common.details')}>
      {rows.map(
        ([icon, title, value]) =>
          value && <GroupRow key={icon} {...{ icon, title, value }} />
      )}
    </Group>
  );
}
