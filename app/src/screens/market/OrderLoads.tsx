import type { Order } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Section } from '../../components';
import { PermitCard } from '../../components/permits/PermitCard';
import { usePermits } from '../../hooks/api/usePermits';
import { useAppNavigation } from '../../navigation/params';

const LOADS_AT_A_TIME = 5;

export function OrderLoads({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = usePermits(
    { orderId: order.id, limit: LOADS_AT_A_TIME },
    order.state === 'dispatched'
  );
  return (
    <Section title={t('market.loads')}>
      <Loaded query={{ ...list, data: list.items }}>
        {permits =>
          permits.map(permit => (
            <PermitCard
              key={permit.id}
              permit={permit}
              onPress={() =>
                navigation.navigate('PermitDetail', { id: permit.id })
              }
            />
          ))
        }
      </Loaded>
      {list.hasMore && (
        <Button
          variant="quiet"
          label={t('market.moreLoads')}
          onPress={list.loadMore}
        />
      )}
    </Section>
  );
}
