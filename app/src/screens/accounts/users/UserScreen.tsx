import {
  DIRECTORATE,
  hasRole,
  OFFICERS,
  RECEIVERS,
} from '@mining-permits/contract/roles';
import type {
  UserAction,
  UserDetail,
} from '@mining-permits/contract/schemas/accounts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailScreen,
  Group,
  GroupRow,
  Hero,
  Notice,
} from '../../../components';
import { useUser } from '../../../hooks/api/useSession';
import { useUserDetail } from '../../../hooks/api/useUsers';
import { type ScreenProps, useAppNavigation } from '../../../navigation/params';
import { AuditRow } from '../AuditRow';
import { useUserWords } from './UserCard';
import { UserDialogs } from './UserDialogs';
import { UserRecords } from './UserRecords';

const PINNED = ['approve', 'reinstate', 'reject'] as const;
const LISTED = [
  ['reset_code', 'key'],
  ['role', 'briefcase'],
  ['suspend', 'ban'],
] as const;

function Management({
  user,
  onAsk,
}: {
  user: UserDetail;
  onAsk: (act: UserAction) => void;
}): ReactElement | false {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const directorate = hasRole(useUser(), DIRECTORATE);
  const holdsStock = hasRole(user, RECEIVERS) && user.status !== 'pending';
  const { id } = user;
  return (
    (directorate || holdsStock || user.actions.length > 0) && (
      <Group title={t('users.manage')}>
        {holdsStock && (
          <GroupRow
            icon="layers"
            title={t('users.stock')}
            onPress={() => navigation.navigate('Stock', { ownerId: id })}
          />
        )}
        {holdsStock && directorate && (
          <GroupRow
            icon="create"
            title={t('users.adjustStock')}
            onPress={() => navigation.navigate('AdjustStock', { ownerId: id })}
          />
        )}
        {directorate && <AuditRow subjectId={id} />}
        {directorate && hasRole(user, OFFICERS) && (
          <GroupRow
            icon="list"
            title={t('users.audit.acts')}
            onPress={() => navigation.navigate('Audit', { officerId: id })}
          />
        )}
        {LISTED.map(
          ([act, icon]) =>
            user.actions.includes(act) && (
              <GroupRow
                key={act}
                icon={icon}
                tone={act === 'suspend' ? 'danger' : undefined}
                title={t(`users.${act}`)}
                onPress={() => onAsk(act)}
              />
            )
        )}
      </Group>
    )
  );
}

export function UserScreen({ route }: ScreenProps<'User'>): ReactElement {
  const { t } = useTranslation();
  const wordsOf = useUserWords();
  const [asking, setAsking] = useState<UserAction>();
  return (
    <DetailScreen
      title={t('users.one')}
      query={useUserDetail(route.params.id)}
      actions={({ actions }) =>
        PINNED.map(
          act =>
            actions.includes(act) && {
              label: t(`users.${act}`),
              onPress: () => setAsking(act),
            }
        )
      }
    >
      {user => (
        <>
          <Hero {...wordsOf(user)} />
          {!!user.statusReason && (
            <Notice
              tone="danger"
              title={t('common.reason')}
              message={user.statusReason}
            />
          )}
          <UserRecords user={user} />
          <Management user={user} onAsk={setAsking} />
          <UserDialogs
            user={user}
            asking={asking}
            onClose={() => setAsking(undefined)}
          />
        </>
      )}
    </DetailScreen>
  );
}
