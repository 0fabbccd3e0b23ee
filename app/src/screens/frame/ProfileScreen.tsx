import { ALERT_NOTICES } from '@mining-permits/contract/enums';
import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Group,
  GroupRow,
  LanguageSwitch,
  Screen,
  Segments,
  SignOutButton,
  Text,
} from '../../components';
import { AccountDetails } from '../../components/organisms/AccountDetails';
import { TestAlertButton } from '../../components/surveillance/TestAlertButton';
import { useProfileChange, useUser } from '../../hooks/api/useSession';
import { offeredTo } from '../../navigation/registry';
import { NameSheet, PasswordSheet } from './ProfileSheets';
import { ShortcutRows } from './ShortcutRows';

function AlertNotices(): ReactElement {
  const { t } = useTranslation();
  const change = useProfileChange();
  const { notifications } = useUser();
  const sending = change.isPending ? change.variables?.notifications : null;
  return (
    <Column gap="sm">
      <Text variant="label">{t('frame.notices.title')}</Text>
      <Segments
        label={t('frame.notices.title')}
        options={ALERT_NOTICES.map(value => ({
          value,
          label: t(`frame.notices.${value}`),
        }))}
        value={(sending ?? notifications).alerts}
        onChange={alerts => change.mutate({ notifications: { alerts } })}
      />
      <Text variant="footnote">{t('frame.notices.help')}</Text>
      <TestAlertButton />
    </Column>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [editing, setEditing] = useState<'name' | 'password'>();
  const close = (): void => setEditing(undefined);
  return (
    <Screen title={t('frame.profile')}>
      <AccountDetails user={user} />
      <ShortcutRows shortcuts={offeredTo(user.role, 'profile')} />
      <Column gap="sm">
        <Text variant="label">{t('frame.language')}</Text>
        <LanguageSwitch />
      </Column>
      {hasRole(user, OFFICERS) && <AlertNotices />}
      <Group title={t('gate.account')}>
        <GroupRow
          icon="create"
          title={t('frame.changeName')}
          onPress={() => setEditing('name')}
        />
        <GroupRow
          icon="lock-closed"
          title={t('frame.changePassword')}
          onPress={() => setEditing('password')}
        />
      </Group>
      <SignOutButton />
      {editing === 'name' && <NameSheet onClose={close} />}
      {editing === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
