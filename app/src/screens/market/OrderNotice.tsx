import { tonnesToDispatch } from '@mining-permits/contract/market';
import type { OrderDetail } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useLabels } from '../../hooks/useLabels';

const ENDINGS = ['cancelled', 'declined', 'closed', 'lapsed', 'sold_out'];

function awaited(order: OrderDetail) {
  if (order.state === 'placed') return 'payment';
  if (order.acceptBy) return 'acceptance';
  if (order.state === 'paid') return 'transporter';
  return order.state === 'assigned' ? 'dispatch' : 'confirmation';
}

/** What the order is waiting for, or what stopped it. */
export function OrderNotice({
  order,
}: {
  order: OrderDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const labels = useLabels();
  const latest = order.timeline.at(-1);
  if (latest?.kind === 'payment_failed')
    return <Notice tone="danger" message={latest.message} />;
  const ending = order.timeline.find(({ kind }) => ENDINGS.includes(kind));
  if (ending) return <Notice tone="caution" message={ending.message} />;
  if (order.state === 'delivered') return null;
  const message = t(`market.next.${awaited(order)}`, {
    at: order.acceptBy && labels.moment(order.acceptBy),
    tonnes: labels.tonnes(tonnesToDispatch(order)),
  });
  return <Notice tone="neutral" icon="time-outline" message={message} />;
}
