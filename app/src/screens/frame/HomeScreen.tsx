import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Boundary, Loaded, Screen } from '../../components';
import { useHomeCounts, useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import { useOnline } from '../../hooks/useOnline';
import { offeredTo } from '../../navigation/registry';
import { HomeStatus } from './HomeStatus';
import { HomeTiles } from './HomeTiles';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const client = useQueryClient();
  const { role } = useUser();
  const counts = useHomeCounts();
  const online = useOnline();
  return (
    <Screen
      title={t('common.tabs.Home')}
      status={role ? { label: labels.role(role), tone: 'good' } : undefined}
      onRefresh={() => client.invalidateQueries()}
    >
      {/* Offline, a failure here would only push a driver's permits out of view. */}
      {(online || counts.data) && (
        <Loaded query={counts}>{data => <HomeStatus counts={data} />}</Loaded>
      )}
      <HomeTiles tiles={offeredTo(role, 'tiles')} />
      {offeredTo(role, 'sections').map(({ component: Recent }, index) => (
        <Boundary key={index}>
          <Recent />
        </Boundary>
      ))}
    </Screen>
  );
}
