import { tonnesToDispatch } from '@mining-permits/contract/market';
import type { OrderDetail } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts, Notice } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';

/** The steps that say how an order ended early, and why. */
const ENDINGS = [
  'cancelled',
  'declined',
  'closed',
  'lapsed',
  'sold_out',
  'reason',
];

/** The party whose turn it is reads it as an instruction. */
function awaited(order: OrderDetail, userId: string) {
  const sells = userId === order.sellerId;
  if (order.state === 'placed') return 'next.payment';
  if (order.acceptBy) return sells ? 'yourTurn.acceptance' : 'next.acceptance';
  if (order.state === 'paid') return 'next.transporter';
  if (sells && order.actions.includes('dispatch')) return 'yourTurn.dispatch';
  if (order.state === 'assigned') return 'next.dispatch';
  return userId === order.buyerId
    ? 'yourTurn.confirmation'
    : 'next.confirmation';
}

/** What the order is waiting for, or what stopped it. */
export function OrderNotice({
  order,
}: {
  order: OrderDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const labels = useLabels();
  const user = useUser();
  const latest = order.timeline.at(-1);
  if (latest?.kind === 'payment_failed')
    return <Notice tone="danger" message={latest.message} />;
  const ending = joinFacts(
    order.timeline.map(({ kind, message }) => ENDINGS.includes(kind) && message)
  );
  if (ending) return <Notice tone="caution" message={ending} />;
  if (order.state === 'delivered') return null;
  const message = t(`market.${awaited(order, user.id)}`, {
    at: order.acceptBy && labels.moment(order.acceptBy),
    tonnes: labels.tonnes(tonnesToDispatch(order)),
  });
  return <Notice tone="neutral" icon="time-outline" message={message} />;
}
