import { formatPosition } from '@mining-permits/contract/coordinates';
import { formatRupees } from '@mining-permits/contract/quantities';
import type { OrderDetail } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Group, GroupRow, joinFacts } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import { placeAt } from '../../services/towns/places';

const PARTIES = [
  { party: 'buyer', label: 'market.buyer', icon: 'person-outline' },
  { party: 'seller', label: 'market.seller', icon: 'storefront-outline' },
  {
    party: 'transporter',
    label: 'common.roles.transporter',
    icon: 'bus-outline',
  },
] as const;

function People({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { id } = useUser();
  const others = PARTIES.filter(
    ({ party }) => ![null, id].includes(order[`${party}Id`])
  );
  return (
    <Group title={t('market.people')}>
      {others.map(({ party, label, icon }) => {
        const name = order[`${party}Name`] ?? '';
        const mobile = order[`${party}Mobile`];
        return (
          <GroupRow
            key={party}
            icon={icon}
            title={name}
            subtitle={joinFacts([t(label), mobile])}
            after={
              mobile && (
                <Button
                  iconOnly
                  variant="quiet"
                  icon="call-outline"
                  label={t('market.call', { name })}
                  onPress={() => void Linking.openURL(`tel:+91${mobile}`)}
                />
              )
            }
          />
        );
      })}
    </Group>
  );
}

export function OrderFacts({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const stops = [
    {
      label: t('market.pickUp'),
      icon: 'cube-outline',
      point: order.pickupPoint,
      address: null,
    },
    {
      label: t('market.deliverTo'),
      icon: 'flag-outline',
      point: order.deliveryPoint,
      address: order.deliveryAddress,
    },
  ] as const;
  return (
    <>
      <Group
        title={t('market.payment')}
        footnote={
          order.paymentRef
            ? t('market.reference', { ref: order.paymentRef })
            : undefined
        }
      >
        <GroupRow
          icon="wallet-outline"
          tone={order.paymentRef ? 'good' : 'caution'}
          title={`${labels.tonnes(order.qtyTonnes)} × ${formatRupees(order.pricePerTonne)}`}
          subtitle={t(
            order.paymentRef ? 'market.states.paid' : 'market.notPaid'
          )}
          value={formatRupees(order.amount)}
        />
        {order.refunds.map(({ id, amount, sentAt }) => (
          <GroupRow
            key={id}
            icon="return-down-back-outline"
            tone="info"
            title={t('market.refund')}
            subtitle={
              sentAt
                ? t('market.refundSent', { at: labels.moment(sentAt) })
                : t('market.refundPending')
            }
            value={formatRupees(amount)}
          />
        ))}
      </Group>
      <People order={order} />
      <Group title={t('permits.route')}>
        {stops.map(({ label, icon, point, address }) => (
          <GroupRow
            key={label}
            icon={icon}
            title={joinFacts([address, placeAt(point).name])}
            subtitle={joinFacts([label, formatPosition(point)])}
          />
        ))}
      </Group>
    </>
  );
}
