import { tonnesToDispatch } from '@mining-permits/contract/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FormScreen,
  Loaded,
  Notice,
  Screen,
} from '../../../components';
import { useOrder } from '../../../hooks/api/useMarket';
import { useUser } from '../../../hooks/api/useSession';
import { useBalances, useSources } from '../../../hooks/api/useStock';
import { useLabels } from '../../../hooks/useLabels';
import { type ScreenProps, useAppNavigation } from '../../../navigation/params';
import { QuantityField, VehicleFields } from './LoadFields';
import { ReceiverField } from './ReceiverField';
import { SourceFields } from './SourceFields';
import { OptionalFields, TripFields } from './TripFields';
import { type IssueChoices, useIssueForm } from './useIssueForm';

function IssueFormScreen({
  another,
  ...choices
}: IssueChoices & { another: boolean }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const issue = useIssueForm(choices, ({ id }) =>
    navigation.replace('PermitDetail', { id })
  );
  const { form, values, order } = issue;
  return (
    <FormScreen
      title={t('issue.title')}
      form={{
        ...form,
        restored: form.restored && !another && !values.unanswered,
      }}
      submit={{ label: t('issue.short'), icon: 'qr-code', onPress: issue.send }}
      warning={
        !!values.unanswered &&
        !form.busy &&
        t('issue.unanswered', { plate: values.unanswered })
      }
    >
      {order && (
        <Notice
          message={t('market.dispatching', {
            number: order.number,
            buyer: order.buyerName,
            transporter: order.transporterName,
            tonnes: labels.tonnes(tonnesToDispatch(order)),
          })}
        />
      )}
      <SourceFields {...issue} />
      <VehicleFields {...issue} autoFocus={another} />
      <QuantityField {...issue} />
      <TripFields {...issue} />
      {!order && <ReceiverField {...issue} />}
      <OptionalFields {...issue} />
    </FormScreen>
  );
}

export function IssuePermitScreen({
  route,
  navigation,
}: ScreenProps<'IssuePermit'>): ReactElement {
  const { t } = useTranslation();
  const kind = useUser().role === 'lessee' ? 'lease' : 'stockyard';
  const sources = useSources();
  const balances = useBalances();
  const orderId = route.params?.orderId;
  const order = useOrder(orderId);
  const orderReady = !orderId || order.data;
  const [first, ...others] = (sources.data ?? []).filter(
    ({ lease }) => !lease || !order.data || lease.mineral === order.data.mineral
  );
  if (first && balances.data && orderReady) {
    return (
      <IssueFormScreen
        sources={[first, ...others]}
        balances={balances.data}
        order={order.data}
        another={!!route.params?.another}
      />
    );
  }
  const query = {
    data: orderReady && balances.data && sources.data,
    error: sources.error ?? balances.error ?? order.error,
    refetch: () =>
      Promise.all([
        sources.refetch(),
        balances.refetch(),
        orderId && order.refetch(),
      ]),
  };
  return (
    <Screen title={t('issue.title')}>
      <Loaded query={query} skeletonCards={3}>
        {() => (
          <EmptyState
            icon="map-outline"
            message={t('issue.noSource')}
            action={{
              label: t(`sites.${kind}.list`),
              onPress: () => navigation.navigate('Sites'),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
