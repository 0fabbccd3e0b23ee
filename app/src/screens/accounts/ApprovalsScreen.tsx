import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, Segments, StripeCard } from '../../components';
import { useSiteRequests } from '../../hooks/api/useSites';
import { useUsers } from '../../hooks/api/useUsers';
import { useLabels } from '../../hooks/useLabels';
import type { ScreenProps } from '../../navigation/params';
import { SITE_ICONS } from './sites/siteWords';
import { UserCard } from './users/UserCard';

const QUEUES = ['registrations', 'sites'] as const;

export function ApprovalsScreen({
  route,
  navigation,
}: ScreenProps<'Approvals'>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const registrations = useUsers({ awaiting: true });
  const sites = useSiteRequests();
  const [queue, setQueue] = useState(route.params?.queue ?? 'registrations');
  const frame = {
    title: t('users.approvals.title'),
    empty: {
      icon: 'checkmark-done',
      message: t('users.approvals.empty'),
    } as const,
    above: (
      <Segments
        options={QUEUES.map(value => ({
          value,
          label: t(`users.approvals.${value}`),
        }))}
        value={queue}
        onChange={setQueue}
      />
    ),
  };
  return queue === 'sites' ? (
    <ListScreen
      {...frame}
      list={sites}
      renderItem={({ id, siteId, kind, isNew, ...request }) => (
        <StripeCard
          tone="caution"
          icon={SITE_ICONS[kind]}
          title={request.number}
          time={labels.moment(request.createdAt)}
          facts={[
            t(`sites.${kind}.title`),
            request.ownerName,
            labels.district(request.district),
          ]}
          pill={{
            label: t(
              isNew ? 'users.approvals.newSite' : 'users.approvals.change'
            ),
            tone: 'caution',
          }}
          onPress={() =>
            navigation.navigate('Site', { kind, id: siteId, requestId: id })
          }
        />
      )}
    />
  ) : (
    <ListScreen
      {...frame}
      list={registrations}
      renderItem={user => (
        <UserCard
          user={user}
          onPress={() => navigation.navigate('User', { id: user.id })}
        />
      )}
    />
  );
}
