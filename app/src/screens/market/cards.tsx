import type { OrderState } from '@mining-permits/contract/market';
import { formatRupees } from '@mining-permits/contract/quantities';
import type { Offer, Order } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  type Figure,
  Figures,
  Hero,
  RecordCard,
  type Status,
} from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import { useAppNavigation } from '../../navigation/params';
import type { Tone } from '../../theme';

interface Summary {
  title: string;
  status: Status;
  facts: (string | null)[];
  figures: Figure[];
}

const OFFER_TONES = {
  onSale: 'good',
  paused: 'caution',
  soldOut: 'neutral',
} as const;

const ORDER_TONES: Record<OrderState, Tone> = {
  placed: 'caution',
  paid: 'good',
  assigned: 'info',
  dispatched: 'info',
  delivered: 'good',
  cancelled: 'neutral',
};

function useOfferSummary(offer: Offer): Summary {
  const { t } = useTranslation();
  const labels = useLabels();
  const ifActive = offer.availableTonnes > 0 ? 'onSale' : 'soldOut';
  const state = offer.active ? ifActive : 'paused';
  return {
    title: labels.mineral(offer.mineral),
    status: {
      label: t(`market.offerStates.${state}`),
      tone: OFFER_TONES[state],
    },
    facts: [offer.sellerName],
    figures: [
      { label: t('market.perTonne'), value: formatRupees(offer.pricePerTonne) },
      {
        label: t('market.available'),
        value: labels.tonnes(offer.availableTonnes),
      },
      { label: t('common.district'), value: labels.district(offer.district) },
    ],
  };
}

function useOrderSummary(order: Order): Summary {
  const { t } = useTranslation();
  const labels = useLabels();
  const isBuyer = useUser().id === order.buyerId;
  return {
    title: labels.mineral(order.mineral),
    status: {
      label: t(`market.states.${order.state}`),
      tone: ORDER_TONES[order.state],
    },
    facts: [order.number, isBuyer ? order.sellerName : order.buyerName],
    figures: [
      { label: t('common.quantity'), value: labels.tonnes(order.qtyTonnes) },
      { label: t('market.amount'), value: formatRupees(order.amount) },
      order.dispatchedTonnes > 0
        ? {
            label: t('permits.received'),
            value: labels.tonnes(order.deliveredTonnes),
          }
        : { label: t('market.orderedOn'), value: labels.day(order.createdAt) },
    ],
  };
}

export function OfferCard({ offer }: { offer: Offer }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RecordCard
      {...useOfferSummary(offer)}
      onPress={() => navigation.navigate('OfferDetail', { id: offer.id })}
    />
  );
}

export function OrderCard({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RecordCard
      {...useOrderSummary(order)}
      onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
    />
  );
}

/** A card's contents, at the head of its own screen. */
function SummaryHero({ figures, ...hero }: Summary): ReactElement {
  return (
    <Hero {...hero}>
      <Divider />
      <Figures figures={figures} />
    </Hero>
  );
}

export const OfferHero = ({ offer }: { offer: Offer }): ReactElement => (
  <SummaryHero {...useOfferSummary(offer)} />
);

export const OrderHero = ({ order }: { order: Order }): ReactElement => (
  <SummaryHero {...useOrderSummary(order)} />
);
