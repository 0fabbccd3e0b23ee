import {
  HOURS_TO_ACCEPT,
  type OrderAction,
} from '@mining-permits/contract/market';
import { and, type SQL } from 'drizzle-orm';
import { recordActs } from '../db/audit';
import { orders } from '../db/tables/market';
import { found, Refusal } from '../refusal';
import type { Context, Services } from '../services';
import { changeOrder, lockOrder, type Step } from './changes';
import { checkAllowed, maySee } from './powers';
import { isOverdue, whereOverdue, type OrderRow } from './state';

/** The order as it stands under its lock, if the action is allowed. */
async function lockFor(
  action: OrderAction,
  { db, actor, now }: Context,
  id: string
): Promise<OrderRow> {
  const order = found(await lockOrder(db, id));
  if (!maySee(actor, order)) throw new Refusal('not_found');
  checkAllowed(action, actor, order, now);
  return order;
}

const stepBy = ({ actor, now }: Context, key: Step['key']): Step => ({
  key,
  at: now,
  params: { name: actor.name },
});

export async function acceptOrder(context: Context, id: string): Promise<void> {
  await changeOrder(
    context.db,
    await lockFor('accept', context, id),
    { acceptedAt: context.now },
    stepBy(context, 'order.accepted')
  );
}

/** Cancels, declines or closes, according to who asks and when. */
export async function cancelOrder(
  context: Context,
  id: string,
  reason?: string
): Promise<void> {
  const { db, actor, now } = context;
  const order = await lockFor('cancel', context, id);
  const early =
    actor.id === order.sellerId ? 'order.declined' : 'order.cancelled';
  const why: Step[] = reason
    ? [{ key: 'order.reason', at: now, params: { reason } }]
    : [];
  await changeOrder(
    db,
    order,
    { closedAt: now },
    stepBy(context, order.acceptedAt ? 'order.closed' : early),
    ...why
  );
}

export async function takeJob(context: Context, id: string): Promise<void> {
  const order = await lockOrder(context.db, id);
  // Until it is accepted, an order is its buyer's and seller's own business.
  if (!order?.acceptedAt) throw new Refusal('not_found');
  if (order.state !== 'paid') throw new Refusal('job_taken');
  await changeOrder(
    context.db,
    order,
    { transporterId: context.actor.id },
    stepBy(context, 'order.assigned')
  );
}

export async function releaseJob(context: Context, id: string): Promise<void> {
  await changeOrder(
    context.db,
    await lockFor('release', context, id),
    { transporterId: null },
    stepBy(context, 'order.released')
  );
}

/** Cancels and refunds the orders whose sellers stayed silent, each once. */
export async function lapseOverdue(
  { store, clock }: Services,
  among?: SQL
): Promise<void> {
  const at = clock();
  const overdue = await store.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(among, whereOverdue(at)));
  for (const { id } of overdue) {
    await store.transaction(async tx => {
      const order = found(await lockOrder(tx, id));
      if (!isOverdue(order, at)) return;
      await changeOrder(
        tx,
        order,
        { closedAt: at },
        { key: 'order.lapsed', at, params: { hours: HOURS_TO_ACCEPT } }
      );
      await recordActs(tx, [
        { actor: null, action: 'audit.order_lapsed', at, subjectId: id },
      ]);
    });
  }
}
