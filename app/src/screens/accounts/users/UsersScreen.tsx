import { USER_STATUSES } from '@mining-permits/contract/enums';
import { DIRECTORATE, hasRole, ROLES } from '@mining-permits/contract/roles';
import type { UserQuery } from '@mining-permits/contract/schemas/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, FilterChip } from '../../../components';
import { useUser } from '../../../hooks/api/useSession';
import { useLabels } from '../../../hooks/useLabels';
import { useDistrictOptions } from '../../../hooks/useOptions';
import type { ScreenProps } from '../../../navigation/params';
import { UserSearch } from './UserSearch';

export function UsersScreen({
  navigation,
}: ScreenProps<'Users'>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const districts = useDistrictOptions();
  const stateWide = hasRole(useUser(), DIRECTORATE);
  const [query, setQuery] = useState<UserQuery>({});
  return (
    <UserSearch
      title={t('users.title')}
      query={query}
      onPick={({ id }) => navigation.navigate('User', { id })}
      filters={
        <ChipRow>
          <FilterChip
            label={t('frame.role')}
            options={ROLES.map(value => ({ value, label: labels.role(value) }))}
            value={query.role}
            onChange={role => setQuery({ ...query, role })}
          />
          <FilterChip
            label={t('common.status')}
            options={USER_STATUSES.map(value => ({
              value,
              label: t(`users.states.${value}`),
            }))}
            value={query.status}
            onChange={status => setQuery({ ...query, status })}
          />
          {stateWide && (
            <FilterChip
              label={t('common.district')}
              options={districts}
              value={query.district}
              onChange={district => setQuery({ ...query, district })}
            />
          )}
        </ChipRow>
      }
    />
  );
}
