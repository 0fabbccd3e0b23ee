import type { PhraseKey } from '@mining-permits/contract/phrases/catalogue';
import { amountPaise } from '@mining-permits/contract/quantities';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { offers, orders, orderSteps, refunds } from '../db/tables/market';
import type { Params } from '../words';
import { soldKg, stateOf, type OrderRow } from './state';

export interface Step {
  key: Extract<PhraseKey, `order.${string}`>;
  at: Date;
  params?: Params;
}

export async function lockOrder(
  tx: Db,
  id: string
): Promise<OrderRow | undefined> {
  const [order] = await tx
    .select()
    .from(orders)
    .where(eq(orders.id, id))
    .for('update');
  return order;
}

export async function addStep(
  tx: Db,
  orderId: string,
  { key, at, params = {} }: Step
): Promise<void> {
  await tx.insert(orderSteps).values({ orderId, key, at, params });
}

/** Only records it. A timed job takes it to the payment service. */
export async function refund(
  tx: Db,
  owed: { orderId: string; reference: string; paise: number },
  at: Date
): Promise<void> {
  const { orderId, reference, paise } = owed;
  await tx.insert(refunds).values({ orderId, reference, paise, dueAt: at });
  await addStep(tx, orderId, { key: 'order.refunded', at, params: { paise } });
}

/**
 * Every change to a locked order goes through here, so that its state, its
 * offer's tonnes and the buyer's money always follow what is sold.
 */
export async function changeOrder(
  tx: Db,
  before: OrderRow,
  change: Partial<OrderRow>,
  ...steps: [Step, ...Step[]]
): Promise<void> {
  const { id, offerId, pricePaise } = before;
  const after = { ...before, ...change };
  await tx
    .update(orders)
    .set({ ...change, state: stateOf(after) })
    .where(eq(orders.id, id));
  for (const step of steps) await addStep(tx, id, step);

  const [wasKg, nowKg] = [soldKg(before), soldKg(after)];
  if (wasKg === nowKg) return;
  await tx
    .update(offers)
    .set({ availableKg: sql`${offers.availableKg} + ${wasKg - nowKg}` })
    .where(eq(offers.id, offerId));
  // A difference of two amounts, so that refunds in parts round to the whole.
  const paise = amountPaise(wasKg, pricePaise) - amountPaise(nowKg, pricePaise);
  if (paise > 0) {
    const reference = after.paymentRef!;
    await refund(tx, { orderId: id, reference, paise }, steps[0].at);
  }
}
