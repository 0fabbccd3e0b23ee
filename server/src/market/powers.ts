import {
  DAYS_TO_DISPATCH,
  ORDER_ACTIONS,
  type OrderAction,
} from '@mining-permits/contract/market';
import type { RefusalCode } from '@mining-permits/contract/phrases/catalogue';
import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import { DAY_MS } from '@mining-permits/contract/time';
import { Refusal } from '../refusal';
import type { Actor } from '../services';
import { isOverdue, type OrderRow } from './state';

export const maySee = (actor: Actor, order: OrderRow): boolean =>
  hasRole(actor, DIRECTORATE) ||
  [order.buyerId, order.sellerId, order.transporterId].includes(actor.id);

type Objection = RefusalCode | undefined;

function ifOver(order: OrderRow, now: Date): Objection {
  if (order.state === 'cancelled' || isOverdue(order, now)) {
    return 'order_cancelled';
  }
  if (order.closedAt) return 'order_closed';
  return order.dispatchedKg < order.qtyKg ? undefined : 'order_all_dispatched';
}

function ifTooSoon(order: OrderRow, now: Date): Objection {
  const since = order.dispatchedAt ?? order.acceptedAt;
  return since && now.getTime() - since.getTime() < DAYS_TO_DISPATCH * DAY_MS
    ? 'order_too_soon_to_close'
    : undefined;
}

/** Why this user cannot do this to the order now, if there is a reason. */
const OBJECTIONS: Record<
  OrderAction,
  (actor: Actor, order: OrderRow, now: Date) => Objection
> = {
  pay(actor, order, now) {
    if (actor.id !== order.buyerId) return 'forbidden';
    return ifOver(order, now) ?? (order.paidAt ? 'order_paid' : undefined);
  },
  accept(actor, order, now) {
    if (actor.id !== order.sellerId) return 'forbidden';
    if (order.acceptedAt) return 'order_accepted';
    return ifOver(order, now) ?? (order.paidAt ? undefined : 'order_not_paid');
  },
  dispatch(actor, order, now) {
    if (actor.id !== order.sellerId) return 'forbidden';
    return (
      ifOver(order, now) ??
      (order.acceptedAt ? undefined : 'order_not_accepted') ??
      (order.transporterId ? undefined : 'order_needs_transporter')
    );
  },
  release(actor, order, now) {
    if (actor.id !== order.transporterId) return 'forbidden';
    return order.dispatchedKg > 0 ? 'job_under_way' : ifOver(order, now);
  },
  cancel(actor, order, now) {
    const over = ifOver(order, now);
    if (actor.id === order.sellerId) return over;
    if (actor.id === order.buyerId) return over ?? ifTooSoon(order, now);
    if (!hasRole(actor, DIRECTORATE)) return 'forbidden';
    return over ?? (order.acceptedAt ? undefined : 'order_not_accepted');
  },
};

export function checkAllowed(
  action: OrderAction,
  actor: Actor,
  order: OrderRow,
  now: Date
): void {
  const objection = OBJECTIONS[action](actor, order, now);
  if (objection) throw new Refusal(objection, { days: DAYS_TO_DISPATCH });
}

export const actionsFor = (
  actor: Actor,
  order: OrderRow,
  now: Date
): OrderAction[] =>
  ORDER_ACTIONS.filter(action => !OBJECTIONS[action](actor, order, now));
