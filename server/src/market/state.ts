import {
  HOURS_TO_ACCEPT,
  type OrderState,
} from '@mining-permits/contract/market';
import { amountPaise } from '@mining-permits/contract/quantities';
import { HOUR_MS } from '@mining-permits/contract/time';
import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { orders } from '../db/tables/market';

export type OrderRow = typeof orders.$inferSelect;

const TIME_TO_ACCEPT_MS = HOURS_TO_ACCEPT * HOUR_MS;

export const orderNumber = ({ seq }: OrderRow): string =>
  `ORD-${String(seq).padStart(6, '0')}`;

export const amountOf = ({ qtyKg, pricePaise }: OrderRow): number =>
  amountPaise(qtyKg, pricePaise);

/** What the buyer is paying for: nothing, all of it or, once closed, what left. */
export function soldKg(order: OrderRow): number {
  if (!order.paidAt) return 0;
  return order.closedAt ? order.dispatchedKg : order.qtyKg;
}

export function stateOf(order: OrderRow): OrderState {
  if (order.dispatchedKg > 0) {
    return order.confirmedKg === soldKg(order) ? 'delivered' : 'dispatched';
  }
  if (order.closedAt) return 'cancelled';
  if (order.transporterId) return 'assigned';
  return order.paidAt ? 'paid' : 'placed';
}

/** The seller's deadline, while the order waits for them. */
export const acceptBy = (order: OrderRow): Date | null =>
  order.state === 'paid' && !order.acceptedAt
    ? new Date(order.paidAt!.getTime() + TIME_TO_ACCEPT_MS)
    : null;

export const isOverdue = (order: OrderRow, now: Date): boolean =>
  (acceptBy(order) ?? Infinity) <= now;

// The same, as SQL.
export const whereUnaccepted = and(
  eq(orders.state, 'paid'),
  isNull(orders.acceptedAt)
);

export const whereOverdue = (now: Date): SQL =>
  and(
    whereUnaccepted,
    lte(orders.paidAt, new Date(now.getTime() - TIME_TO_ACCEPT_MS))
  )!;
