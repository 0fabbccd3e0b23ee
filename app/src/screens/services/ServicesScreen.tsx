import { APPLICANTS } from '@mining-permits/contract/eservices';
import { hasRole } from '@mining-permits/contract/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, GroupRow, Screen } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useAppNavigation } from '../../navigation/params';

const FORMS = [
  { name: 'desilting', icon: 'leaf-outline', screen: 'NewDesilting' },
  { name: 'licence_renewal', icon: 'refresh-outline', screen: 'NewRenewal' },
  { name: 'complaint', icon: 'megaphone-outline', screen: 'NewComplaint' },
  { name: 'lease_area_query', icon: 'map-outline', screen: 'NewLeaseQuery' },
] as const;

export function ServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const offered = FORMS.filter(
    ({ name }) => name === 'complaint' || hasRole(user, APPLICANTS[name])
  );
  return (
    <Screen title={t('services.title')}>
      <Group title={t('services.apply')}>
        {offered.map(({ name, icon, screen }) => (
          <GroupRow
            key={name}
            icon={icon}
            title={t(`services.names.${name}`)}
            subtitle={t(`services.about.${name}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Group>
      <Group title={t('services.track')}>
        <GroupRow
          icon="clipboard-outline"
          tone="info"
          title={t('services.applications')}
          onPress={() => navigation.navigate('Applications')}
        />
        <GroupRow
          icon="chatbox-outline"
          tone="info"
          title={t('services.complaints')}
          onPress={() => navigation.navigate('Complaints')}
        />
      </Group>
    </Screen>
  );
}
