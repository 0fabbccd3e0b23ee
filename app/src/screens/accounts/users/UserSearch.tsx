import type {
  User,
  UserQuery,
} from '@mining-permits/contract/schemas/accounts';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, SearchField } from '../../../components';
import { useUsers } from '../../../hooks/api/useUsers';
import { useDebounced } from '../../../hooks/useDebounced';
import { UserCard } from './UserCard';

interface UserSearchProps {
  title: string;
  subtitle?: string;
  query: UserQuery;
  /** The id of a user who cannot be picked. */
  except?: string;
  filters?: ReactNode;
  onPick: (user: User) => void;
  children?: ReactNode;
}

export function UserSearch({
  query,
  except,
  filters,
  onPick,
  ...screen
}: UserSearchProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const list = useUsers({ ...query, q });
  return (
    <ListScreen
      {...screen}
      list={{ ...list, items: list.items?.filter(({ id }) => id !== except) }}
      renderItem={user => <UserCard user={user} onPress={() => onPick(user)} />}
      above={
        <>
          <SearchField
            label={t('users.search')}
            value={typed}
            onChangeText={setTyped}
            maxLength={60}
          />
          {filters}
        </>
      }
      empty={{ icon: 'search', message: t('common.noMatches') }}
    />
  );
}
