import type { OrderQueue } from '@mining-permits/contract/market';
import { toRupees } from '@mining-permits/contract/quantities';
import {
  BUYERS,
  DIRECTORATE,
  hasRole,
  SELLERS,
} from '@mining-permits/contract/roles';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  Order,
  OrderDetail,
  OrderQuery,
} from '@mining-permits/contract/schemas/market';
import type { VehicleMatch } from '@mining-permits/contract/schemas/vehicles';
import { and, desc, eq, inArray, isNull, lt, not, type SQL } from 'drizzle-orm';
import { cappedCount, given, mapPage, pageOf } from '../db/paging';
import { orders, orderSteps, refunds } from '../db/tables/market';
import { presentStep } from '../permits/timeline';
import { iso } from '../permits/view';
import { found } from '../refusal';
import type { Actor, Context } from '../services';
import { findVehicles } from '../vehicles/queries';
import { whereOpenJob } from './jobs';
import { actionsFor, checkAllowed, maySee } from './powers';
import { whereOverdue, whereUnaccepted } from './state';
import { presentOrder, selectOrders, type OrderView } from './view';

const STEPS_IN_TIMELINE = 100;

const QUEUES: Record<OrderQueue, SQL | undefined> = {
  open: inArray(orders.state, ['paid', 'assigned', 'dispatched']),
  to_accept: whereUnaccepted,
  to_dispatch: and(
    inArray(orders.state, ['assigned', 'dispatched']),
    isNull(orders.closedAt),
    lt(orders.dispatchedKg, orders.qtyKg)
  ),
};

export function whereMine(actor: Actor): SQL | undefined {
  if (hasRole(actor, DIRECTORATE)) return undefined;
  if (actor.role === 'transporter') return eq(orders.transporterId, actor.id);
  const party = hasRole(actor, SELLERS) ? orders.sellerId : orders.buyerId;
  return eq(party, actor.id);
}

export async function visibleOrder(
  { db, actor }: Context,
  id: string
): Promise<OrderView> {
  const [order] = await selectOrders(db).where(eq(orders.id, id));
  return found(order && maySee(actor, order) ? order : undefined);
}

export async function orderDetail(
  context: Context,
  id: string
): Promise<OrderDetail> {
  const { db, actor, now, language } = context;
  const order = await visibleOrder(context, id);
  const [steps, refunded] = await Promise.all([
    db
      .select()
      .from(orderSteps)
      .where(eq(orderSteps.orderId, id))
      .orderBy(desc(orderSteps.seq))
      .limit(STEPS_IN_TIMELINE),
    db
      .select()
      .from(refunds)
      .where(eq(refunds.orderId, id))
      .orderBy(refunds.id),
  ]);
  return {
    ...presentOrder(order),
    buyerMobile: order.paidAt && order.buyerMobile,
    sellerMobile: order.paidAt && order.sellerMobile,
    transporterMobile: order.transporterMobile,
    refunds: refunded.map(refund => ({
      id: refund.id,
      amount: toRupees(refund.paise),
      sentAt: iso(refund.sentAt),
    })),
    timeline: steps.toReversed().map(step => presentStep(language, step)),
    actions: actionsFor(actor, order, now),
  };
}

/** A seller sees a transporter's fleet only while there is a load to send. */
export async function orderVehicles(
  context: Context,
  id: string,
  q = ''
): Promise<Page<VehicleMatch>> {
  const order = await visibleOrder(context, id);
  checkAllowed('dispatch', context.actor, order, context.now);
  return findVehicles(context, q, order.transporterId!);
}

export async function listOrders(
  { db, actor }: Context,
  query: OrderQuery
): Promise<Page<Order>> {
  const page = await pageOf(
    selectOrders(db),
    {
      where: and(
        whereMine(actor),
        given(query.state, state => eq(orders.state, state)),
        given(query.only, queue => QUEUES[queue])
      ),
      by: [orders.seq],
      keyOf: row => [row.seq],
    },
    query
  );
  return mapPage(page, presentOrder);
}

export async function countOrders({
  db,
  actor,
  now,
}: Context): Promise<Record<string, number>> {
  const mine = (where?: SQL): Promise<number> =>
    cappedCount(
      db,
      orders,
      and(whereMine(actor), where, not(whereOverdue(now)))
    );
  if (hasRole(actor, SELLERS)) {
    return {
      ordersToAccept: await mine(QUEUES.to_accept),
      ordersToDispatch: await mine(QUEUES.to_dispatch),
    };
  }
  if (hasRole(actor, BUYERS)) {
    return {
      ordersToPay: await mine(eq(orders.state, 'placed')),
      openOrders: await mine(QUEUES.open),
    };
  }
  if (actor.role !== 'transporter') return {};
  return {
    openJobs: await cappedCount(db, orders, whereOpenJob),
    openOrders: await mine(QUEUES.open),
  };
}
