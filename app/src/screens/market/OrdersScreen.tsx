import { ORDER_STATES, type OrderQueue } from '@mining-permits/contract/market';
import { BUYERS, hasRole, SELLERS } from '@mining-permits/contract/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  type EmptyStateProps,
  FilterChip,
  ListScreen,
  Loaded,
  Section,
} from '../../components';
import { useOrders } from '../../hooks/api/useMarket';
import { useUser } from '../../hooks/api/useSession';
import { type ScreenProps, useAppNavigation } from '../../navigation/params';
import { OrderCard } from './cards';

const RECENT_ORDERS = 3;
const icon = 'receipt-outline';

/** Where each side of a trade gets its orders from. */
const FIRST_STEPS = [
  { roles: BUYERS, hint: 'noOrders', label: 'buy', to: 'Market' },
  { roles: SELLERS, hint: 'noSales', label: 'myOffers', to: 'MyOffers' },
  {
    roles: ['transporter'],
    hint: 'noDeliveries',
    label: 'findJobs',
    to: 'Jobs',
  },
] as const;

export function OrdersScreen({
  navigation,
  route,
}: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { state, only } = route.params ?? {};
  const queues: OrderQueue[] = hasRole(user, SELLERS)
    ? ['to_accept', 'to_dispatch']
    : ['open'];
  const first = FIRST_STEPS.find(({ roles }) => hasRole(user, roles));
  const empty: EmptyStateProps =
    first && !state && !only
      ? {
          icon,
          message: t(`market.${first.hint}`),
          action: {
            label: t(`market.${first.label}`),
            onPress: () => navigation.navigate(first.to),
          },
        }
      : { icon, message: t('market.noOrderMatches') };
  return (
    <ListScreen
      title={t(
        user.role === 'transporter' ? 'market.myJobs' : 'common.tabs.Orders'
      )}
      list={useOrders({ state, only })}
      renderItem={order => <OrderCard order={order} />}
      empty={empty}
      above={
        <ChipRow>
          {queues.map(queue => (
            <Chip
              key={queue}
              label={t(`market.queues.${queue}`)}
              selected={only === queue}
              onPress={() =>
                navigation.setParams({
                  only: only === queue ? undefined : queue,
                  state: undefined,
                })
              }
            />
          ))}
          <FilterChip
            label={t('common.status')}
            options={ORDER_STATES.map(value => ({
              value,
              label: t(`market.states.${value}`),
            }))}
            value={state}
            onChange={value =>
              navigation.setParams({ state: value, only: undefined })
            }
          />
        </ChipRow>
      }
    />
  );
}

export function RecentOrders(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useOrders({ limit: RECENT_ORDERS });
  if (list.items?.length === 0) return null;
  return (
    <Section
      title={t('market.recentOrders')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Orders'),
      }}
    >
      <Loaded query={{ ...list, data: list.items }}>
        {orders =>
          orders.map(order => <OrderCard key={order.id} order={order} />)
        }
      </Loaded>
    </Section>
  );
}
