import { formatRupees } from '@mining-permits/contract/quantities';
import type { OrderDetail } from '@mining-permits/contract/schemas/market';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { type Actions, DetailScreen, Panes, Timeline } from '../../components';
import {
  useOrder,
  useOrderAcceptance,
  usePayment,
} from '../../hooks/api/useMarket';
import { useHealth, useUser } from '../../hooks/api/useSession';
import type { ScreenProps } from '../../navigation/params';
import { OrderHero } from './cards';
import { EndingDialog, endingOf, ReleaseDialog } from './OrderDialogs';
import { OrderFacts } from './OrderFacts';
import { OrderLoads } from './OrderLoads';
import { OrderNotice } from './OrderNotice';
import { TestPaySheet } from './TestPaySheet';

export function OrderDetailScreen({
  navigation,
  route,
}: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const user = useUser();
  const health = useHealth();
  const pay = usePayment();
  const accept = useOrderAcceptance();
  const [asking, setAsking] = useState<'pay' | 'cancel' | 'release'>();
  const onClose = (): void => setAsking(undefined);

  const startPaying = async (): Promise<void> => {
    // A stand-in must never be taken for a real payment.
    const { data } = health.data ? health : await health.refetch();
    if (data?.testPayments) return setAsking('pay');
    pay.mutate(
      { id },
      ({ checkoutUrl }) => checkoutUrl && Linking.openURL(checkoutUrl)
    );
  };
  const actions = (order: OrderDetail): Actions => {
    const byName = {
      pay: {
        label: t('market.pay', { amount: formatRupees(order.amount) }),
        busy: pay.isPending,
        onPress: () => void startPaying(),
      },
      accept: {
        label: t('market.accept'),
        busy: accept.isPending,
        onPress: () => accept.mutate(id),
      },
      dispatch: {
        label: t('market.dispatch'),
        onPress: () => navigation.navigate('IssuePermit', { orderId: id }),
      },
      release: {
        label: t('market.release'),
        variant: 'secondary',
        onPress: () => setAsking('release'),
      },
      cancel: {
        label: t(endingOf(order, user)),
        variant: 'secondary',
        onPress: () => setAsking('cancel'),
      },
    } as const;
    return order.actions.map(name => byName[name]);
  };

  return (
    <DetailScreen
      title={t('market.order')}
      query={useOrder(id)}
      actions={actions}
    >
      {order => (
        <>
          <OrderHero order={order} />
          <OrderNotice order={order} />
          {order.timeline.some(({ kind }) => kind === 'dispatched') && (
            <OrderLoads order={order} />
          )}
          <Panes
            panes={[
              {
                label: t('common.details'),
                content: <OrderFacts order={order} />,
              },
              {
                label: t('common.timeline'),
                content: <Timeline entries={order.timeline} />,
              },
            ]}
          />
          {asking === 'pay' && <TestPaySheet order={order} onClose={onClose} />}
          <EndingDialog
            order={order}
            visible={asking === 'cancel'}
            onClose={onClose}
          />
          <ReleaseDialog
            order={order}
            visible={asking === 'release'}
            onClose={onClose}
          />
        </>
      )}
    </DetailScreen>
  );
}
