import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, GroupRow, joinFacts, Screen } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import { useAppNavigation } from '../../navigation/params';
import { offeredTo } from '../../navigation/registry';
import { ShortcutRows } from './ShortcutRows';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const { name, role } = useUser();
  return (
    <Screen title={t('common.tabs.More')}>
      <Group>
        <GroupRow
          icon="person-circle"
          title={t('frame.profile')}
          subtitle={joinFacts([name, role && labels.role(role)])}
          onPress={() => navigation.navigate('Profile')}
        />
      </Group>
      <ShortcutRows shortcuts={offeredTo(role, 'more')} />
    </Screen>
  );
}
