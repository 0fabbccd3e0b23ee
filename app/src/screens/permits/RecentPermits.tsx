import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Section } from '../../components';
import { PermitCard } from '../../components/permits/PermitCard';
import { useAppNavigation } from '../../navigation/params';
import { useNoPermits } from './useNoPermits';
import { useReachablePermits } from './useReachablePermits';

const SHOWN = 3;

export function RecentPermits(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useReachablePermits({});
  const { icon, message } = useNoPermits();
  return (
    <Section
      title={t('permits.recent')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Permits'),
      }}
    >
      <Loaded query={{ ...list, data: list.items }}>
        {permits =>
          permits.length === 0 ? (
            <EmptyState icon={icon} message={message} />
          ) : (
            permits
              .slice(0, SHOWN)
              .map(permit => (
                <PermitCard
                  key={permit.id}
                  permit={permit}
                  onPress={() =>
                    navigation.navigate('PermitDetail', { id: permit.id })
                  }
                />
              ))
          )
        }
      </Loaded>
    </Section>
  );
}
